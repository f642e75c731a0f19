package main

import (
	"fmt"
	"log/slog"
	"net"
	"time"

	"github.com/spf13/cobra"

	"tillsight/internal/app"
	"tillsight/internal/config"
)

func newServeCommand(environment environment) *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Run the API, the evidence pages and the background jobs",
		Long: `Run the API, the evidence pages and the background jobs until SIGINT or SIGTERM.

Required variables: DATABASE_URL, REDIS_URL, PUBLIC_BASE_URL, SIGNING_KEY,
  S3_ENDPOINT, S3_BUCKET, S3_REGION, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY
Optional variables: LISTEN_ADDRESS, S3_PUBLIC_ENDPOINT, PUSH_GATEWAY_URL, PUSH_IOS_BUNDLE_ID,
  SMTP_URL, MAIL_FROM, TRUSTED_PROXY_CIDRS, METRICS_ADDRESS

docs/operations.md describes each of them.`,
		Args: cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			settings, err := config.Load(environment)
			if err != nil {
				return err
			}
			logger := slog.New(slog.NewJSONHandler(command.ErrOrStderr(), nil))
			replica, err := app.New(command.Context(), settings, app.Dependencies{Logger: logger, Now: time.Now})
			if err != nil {
				return err
			}
			defer replica.Close()
			listener, err := new(net.ListenConfig).Listen(command.Context(), "tcp", settings.ListenAddress)
			if err != nil {
				return fmt.Errorf("listen on LISTEN_ADDRESS: %w", err)
			}
			return replica.Serve(command.Context(), listener)
		},
	}
}
