package provisioning

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"os"
	"runtime"
	"strings"
	"sync"

	"golang.org/x/sync/errgroup"

	"tillsight/internal/auth"
	"tillsight/internal/postgres"
	"tillsight/internal/spreadsheet"
)

// PasswordOptions says where new passwords come from.
type PasswordOptions struct {
	// Password is a chosen password. If it is nil, passwords are generated and written to OutputPath.
	Password *string
	// OutputPath must not exist. The file is created only if a password is generated.
	OutputPath string
	// ReportProgress, if set, is called after each hash. Calls do not overlap.
	ReportProgress func(hashedCount, totalCount int)
}

// assignPasswords calls save, in a transaction, with the hash of a new password for each of users.
// Generated passwords reach the disk before the commit, so no account gets a password that nobody has.
func assignPasswords(
	ctx context.Context, database *postgres.Database, users []User, options PasswordOptions,
	save func(queries *postgres.Queries, passwordHashes []string) error,
) error {
	passwords := make([]string, len(users))
	for index := range passwords {
		if options.Password != nil {
			passwords[index] = *options.Password
		} else {
			passwords[index] = generatePassword()
		}
	}
	writeOutput := func() error { return nil }
	if options.Password == nil && len(users) > 0 {
		// Created before the hashing, so that an unusable path fails at once.
		file, err := os.OpenFile(options.OutputPath, os.O_WRONLY|os.O_CREATE|os.O_EXCL, 0o600)
		if err != nil {
			return fmt.Errorf("create a new file for the generated passwords: %w", err)
		}
		defer closeAndRemoveIfEmpty(file)
		writeOutput = func() error { return writePasswords(file, users, passwords) }
	}
	passwordHashes, err := hashPasswords(ctx, passwords, options.ReportProgress)
	if err != nil {
		return err
	}
	return database.RunInTransaction(ctx, func(queries *postgres.Queries) error {
		if err := save(queries, passwordHashes); err != nil {
			return err
		}
		return writeOutput()
	})
}

// generatePassword returns 80 random bits in a form that is easy to type on a phone: "k3fq-7xwa-m2de-pz6r".
func generatePassword() string {
	text := strings.ToLower(rand.Text())
	return strings.Join([]string{text[0:4], text[4:8], text[8:12], text[12:16]}, "-")
}

func hashPasswords(ctx context.Context, passwords []string, reportProgress func(hashedCount, totalCount int)) ([]string, error) {
	passwordHashes := make([]string, len(passwords))
	var progressMutex sync.Mutex
	hashedCount := 0
	var group errgroup.Group
	group.SetLimit(runtime.GOMAXPROCS(0))
	for index, password := range passwords {
		group.Go(func() (err error) {
			if ctx.Err() != nil {
				return ctx.Err()
			}
			if passwordHashes[index], err = auth.HashPassword(password); err != nil || reportProgress == nil {
				return err
			}
			progressMutex.Lock()
			defer progressMutex.Unlock()
			hashedCount++
			reportProgress(hashedCount, len(passwords))
			return nil
		})
	}
	return passwordHashes, group.Wait()
}

func writePasswords(file *os.File, users []User, passwords []string) error {
	records := [][]string{{"name", "phone", "password"}}
	for index, user := range users {
		records = append(records, []string{spreadsheet.EscapeFormula(user.DisplayName), user.Phone, passwords[index]})
	}
	if err := errors.Join(spreadsheet.WriteRows(file, records), file.Sync()); err != nil {
		return fmt.Errorf("write generated passwords: %w", err)
	}
	return nil
}

// closeAndRemoveIfEmpty ignores errors: the contents are already synced, and an empty file holds no secret.
func closeAndRemoveIfEmpty(file *os.File) {
	info, err := file.Stat()
	_ = file.Close()
	if err == nil && info.Size() == 0 {
		_ = os.Remove(file.Name())
	}
}
