package postgres

import (
	"cmp"
	"context"
	"errors"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/pgxpool"
	pgxuuid "github.com/vgarvardt/pgx-google-uuid/v5"
)

const (
	// defaultPoolSize leaves 16 connections for requests while the mail worker holds 4.
	defaultPoolSize       = 20
	defaultConnectTimeout = 5 * time.Second
	// pingTimeout is how long an idle connection may take to answer before it is replaced.
	pingTimeout = 2 * time.Second
)

// errInvalidURL replaces pgx's parse error, which can quote a part of a malformed password.
var errInvalidURL = errors.New("the database URL is invalid: expected postgres://user:password@host:port/database " +
	"with valid options, and with special characters in the password percent-encoded")

// defaultSettings are the session settings that apply unless the URL sets them.
var defaultSettings = map[string]string{
	"application_name": "lakmus",
	// Compiling a query takes longer than any query of this package runs.
	"jit": "off",
	// PostgreSQL releases the locks of a replica that vanished after a minute instead of two hours.
	"tcp_keepalives_idle":     "30",
	"tcp_keepalives_interval": "10",
	"tcp_keepalives_count":    "3",
}

func parseConfig(databaseURL string) (*pgxpool.Config, error) {
	config, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, errInvalidURL
	}
	connConfig := config.ConnConfig
	// An unescaped "@" or "/" moves the rest of a password into these, and connection errors quote them.
	if strings.Contains(connConfig.Host+connConfig.Database, "@") {
		return nil, errInvalidURL
	}
	if !strings.Contains(databaseURL, "pool_max_conns=") {
		config.MaxConns = defaultPoolSize
	}
	config.PingTimeout = cmp.Or(config.PingTimeout, pingTimeout)
	config.AfterConnect = registerTypes
	connConfig.ConnectTimeout = cmp.Or(connConfig.ConnectTimeout, defaultConnectTimeout)
	for name, value := range defaultSettings {
		connConfig.RuntimeParams[name] = cmp.Or(connConfig.RuntimeParams[name], value)
	}
	return config, nil
}

// registerTypes makes pgx read times in UTC, and convert a uuid.UUID without formatting it as text.
func registerTypes(_ context.Context, conn *pgx.Conn) error {
	pgxuuid.Register(conn.TypeMap())
	conn.TypeMap().RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	return nil
}
