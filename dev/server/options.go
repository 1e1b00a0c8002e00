package main

import (
	"flag"
	"os"
)

type options struct {
	postgresURL    string
	databaseName   string
	stateDirectory string
	seedDirectory  string
	listenAddress  string
	inboxPort      int
	previewOrigins string
	isEmpty        bool
	hasNoLogins    bool
}

func parseOptions() options {
	parsed := options{postgresURL: os.Getenv("DATABASE_URL")}
	flag.StringVar(&parsed.databaseName, "database", "lakmus_dev", "database to create and use on the server in DATABASE_URL")
	flag.StringVar(&parsed.stateDirectory, "state-directory", "", "keys and media of that database (default: in the user's cache directory)")
	flag.StringVar(&parsed.seedDirectory, "seed-directory", "../seed", "test logins and sample data")
	flag.StringVar(&parsed.listenAddress, "listen", ":8080", "address of the API; port 0 takes a free one")
	flag.IntVar(&parsed.inboxPort, "inbox-port", 8025, "loopback port of the inbox; 0 takes a free one")
	flag.StringVar(&parsed.previewOrigins, "preview-origins", "http://localhost:8082,http://127.0.0.1:8082", "comma-separated origins that CORS allows")
	flag.BoolVar(&parsed.isEmpty, "empty", false, "add no sample verdicts or reports")
	flag.BoolVar(&parsed.hasNoLogins, "no-logins", false, "add no test logins, and so no samples")
	flag.Parse()
	return parsed
}
