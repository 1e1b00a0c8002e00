package: api
output: api.gen.go
generate:
  models: true
  chi-server: true
  strict-server: true
additional-imports:
  - package: lakmus/server/internal/model
output-options:
  exclude-tags: [raw]
  skip-prune: true
  name-normalizer: ToCamelCaseWithInitialisms
