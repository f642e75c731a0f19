package main

import (
	"flag"
	"fmt"
	"net"
	"regexp"

	"github.com/caarlos0/env/v11"
)

// These paths are relative to the module directory, where `go -C server run ./dev` starts the process.
const (
	dataRootDirectory = ".dev-data"
	testLoginsPath    = "../dev/testLogins.json"
)

type settings struct {
	ServerURL    string `env:"DATABASE_URL" envDefault:"postgres:///postgres"`
	APIPort      string `env:"DEV_API_PORT" envDefault:"8080"`
	AppPort      string `env:"DEV_APP_PORT" envDefault:"8081"`
	MediaPort    string `env:"DEV_MEDIA_PORT" envDefault:"8082"`
	host         string
	databaseName string
	isEmpty      bool
	shouldReset  bool
}

func parseSettings() (settings, error) {
	parsed, err := env.ParseAs[settings]()
	flag.StringVar(&parsed.host, "host", "127.0.0.1", "IP address that the API and media servers listen on and put in URLs")
	flag.StringVar(&parsed.databaseName, "database", "tillsight_dev", "database to create on the server at DATABASE_URL")
	flag.BoolVar(&parsed.shouldReset, "reset", false, "delete the database and its media files first")
	flag.BoolVar(&parsed.isEmpty, "empty", false, "like -reset, with no demo data, no simulator and a temporary media directory")
	flag.Parse()
	// The name is also a directory that -reset deletes.
	if !regexp.MustCompile(`^\w+$`).MatchString(parsed.databaseName) {
		return parsed, fmt.Errorf("-database %q must consist of letters, digits and underscores", parsed.databaseName)
	}
	return parsed, err
}

// listenOnPort names portVariable, the environment variable that port came from, in its error.
func listenOnPort(host, port, portVariable string) (net.Listener, error) {
	listener, err := net.Listen("tcp", net.JoinHostPort(host, port))
	if err != nil {
		return nil, fmt.Errorf("port %s is unavailable: stop the process that uses it, or set %s: %w", port, portVariable, err)
	}
	return listener, nil
}
