# Also applies to dev/server: scripts/lint-go.mjs passes this file for both modules.
version: "2"

linters:
  default: standard
  enable:
    - bodyclose
    - copyloopvar
    - depguard
    - durationcheck
    - errname
    - errorlint
    - exhaustive
    - gocritic
    - intrange
    - makezero
    - misspell
    - modernize
    - nilerr
    - nilnesserr
    - noctx
    - nolintlint
    - revive
    - sloglint
    - sqlclosecheck
    - thelper
    - unconvert
    - unparam
    - usestdlibvars
    - usetesting
    - wastedassign
  settings:
    depguard:
      rules:
        use-cases:
          files:
            - "**/internal/{model,store,report,review,verdict,staff,notification,media,search,claimreview}/*.go"
            - "!$test"
          deny:
            - pkg: lakmus/server/internal/api
              desc: imports point from api to the use cases
            - pkg: lakmus/server/internal/web
              desc: imports point from web to the use cases
            - pkg: lakmus/server/internal/postgres
              desc: use cases depend on the Store interface
    exhaustive:
      default-signifies-exhaustive: true
    misspell:
      mode: restricted # Comments only, since strings hold Polish text.
    nolintlint:
      require-explanation: true
      require-specific: true
    thelper:
      test:
        begin: false
  exclusions:
    presets:
      - std-error-handling
    rules:
      # Methods that implement an interface are documented on the interface.
      - linters: [revive]
        text: "exported method"
      # Contract tests are test bodies, not helpers.
      - linters: [thelper]
        path: storetest/
      - linters: [noctx, bodyclose, unparam]
        path: _test\.go

formatters:
  enable:
    - gofmt
    - goimports
  settings:
    goimports:
      local-prefixes: [lakmus/]

issues:
  max-issues-per-linter: 0
  max-same-issues: 0

run:
  allow-parallel-runners: true
