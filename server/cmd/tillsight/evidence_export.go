package main

import (
	"cmp"
	"errors"
	"log/slog"
	"os"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/spf13/cobra"

	"tillsight/internal/config"
	"tillsight/internal/evidence"
	"tillsight/internal/evidence/bundle"
	"tillsight/internal/media"
	"tillsight/internal/postgres"
)

func newExportEvidenceCommand(environment environment) *cobra.Command {
	var outputPath string
	command := &cobra.Command{
		Use:   "export PACKAGE_ID",
		Short: "Write a package's ZIP with its access log, and print the file's path",
		Long: "Write a package's ZIP with its access log, and print the file's path.\n\n" +
			"The package may be active, expired or revoked. This command also needs the server's S3_* variables.",
		Example: `  tillsight evidence export "$PACKAGE_ID" --output case-1042.zip`,
		Args:    requireOneArgument,
		RunE: environment.withDatabase(func(command *cobra.Command, args []string, database *postgres.Database) error {
			s3Config, err := env.ParseAsWithOptions[config.S3](env.Options{Environment: env.ToMap(environment)})
			if err != nil {
				return err
			}
			row, err := findEvidencePackage(command.Context(), database, args[0])
			if err != nil {
				return err
			}
			service := evidence.Service{Database: database, Storage: media.NewStorage(s3Config, time.Now), Logger: slog.Default(), Now: time.Now}
			zipBundle, err := service.NewBundleWithAccessLog(command.Context(), row.ID)
			if err != nil {
				return err
			}
			outputPath = cmp.Or(outputPath, zipBundle.FileName())
			if err := writeBundleFile(zipBundle, outputPath); err != nil {
				return err
			}
			command.Println(outputPath)
			return nil
		}),
	}
	command.Flags().StringVar(&outputPath, "output", "", "new `FILE` to write (default: evidence-DATE-ID.zip)")
	return command
}

// writeBundleFile never replaces a file, and leaves none after an error. Only its owner can read the file.
func writeBundleFile(zipBundle *bundle.Bundle, path string) error {
	file, err := os.OpenFile(path, os.O_WRONLY|os.O_CREATE|os.O_EXCL, 0o600)
	if err != nil {
		return err
	}
	if err := errors.Join(zipBundle.WriteZIP(file), file.Close()); err != nil {
		return errors.Join(err, os.Remove(path))
	}
	return nil
}
