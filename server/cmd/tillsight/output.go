package main

import (
	"cmp"
	"fmt"
	"slices"
	"strings"
	"text/tabwriter"

	"github.com/spf13/cobra"

	"tillsight/internal/provisioning"
)

// printTable prints rows in aligned columns. The first row is the header.
func printTable(command *cobra.Command, rows [][]string) error {
	writer := tabwriter.NewWriter(command.OutOrStdout(), 0, 0, 2, ' ', 0)
	for _, row := range rows {
		if _, err := fmt.Fprintln(writer, strings.Join(row, "\t")); err != nil {
			return err
		}
	}
	return writer.Flush()
}

// recordTable describes how one kind of record is printed.
type recordTable[Record any] struct {
	header    []string
	formatRow func(Record) []string
}

func (t recordTable[Record]) printRecords(command *cobra.Command, records ...Record) error {
	rows := [][]string{t.header}
	for _, record := range records {
		rows = append(rows, t.formatRow(record))
	}
	return printTable(command, rows)
}

// printChanges prints each created or updated record of an import, then the totals.
func (t recordTable[Record]) printChanges(command *cobra.Command, changes provisioning.Changes[Record], isDryRun bool) error {
	rows := [][]string{slices.Concat([]string{"ACTION"}, t.header)}
	for _, record := range changes.Created {
		rows = append(rows, slices.Concat([]string{"create"}, t.formatRow(record)))
	}
	for _, update := range changes.Updated {
		rows = append(rows, slices.Concat([]string{"update"}, t.formatUpdate(update)))
	}
	if len(rows) > 1 {
		if err := printTable(command, rows); err != nil {
			return err
		}
	}
	summaryFormat := "%d created, %d updated, %d unchanged.\n"
	if isDryRun {
		summaryFormat = "Dry run: %d to create, %d to update, %d unchanged. Nothing was written.\n"
	}
	command.Printf(summaryFormat, len(changes.Created), len(changes.Updated), changes.UnchangedCount)
	return nil
}

func (t recordTable[Record]) formatUpdate(update provisioning.Update[Record]) []string {
	cells := t.formatRow(update.After)
	for index, previousCell := range t.formatRow(update.Before) {
		if previousCell != cells[index] {
			cells[index] = cmp.Or(previousCell, "(none)") + " -> " + cmp.Or(cells[index], "(none)")
		}
	}
	return cells
}
