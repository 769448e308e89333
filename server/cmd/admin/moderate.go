package main

import (
	"context"
	"fmt"
	"text/tabwriter"
	"time"

	"github.com/google/uuid"
	"github.com/urfave/cli/v3"

	"throughline/server/internal/moderation"
)

func newListReportsCommand(connect connectFunc) *cli.Command {
	return &cli.Command{
		Name:   "list-reports",
		Usage:  "list the reports of content that is still public, newest first",
		Flags:  []cli.Flag{&cli.IntFlag{Name: "limit", Value: 100}},
		Action: connect(listReports),
	}
}

func listReports(ctx context.Context, command *cli.Command, deps dependencies) error {
	reports, err := moderation.NewService(deps.db).ListOpenReports(ctx, command.Int("limit"))
	if err != nil {
		return err
	}
	table := tabwriter.NewWriter(deps.output, 0, 0, 2, ' ', 0)
	fmt.Fprintln(table, "REPORTED\tKIND\tID\tCOACH\tREASON\tTITLE\tDETAILS")
	for _, report := range reports {
		coach := "-"
		if report.CoachID != nil {
			coach = report.CoachID.String()
		}
		// %q keeps control characters in users' text from reaching the terminal.
		fmt.Fprintf(table, "%s\t%s\t%s\t%s\t%s\t%q\t%q\n",
			report.CreatedAt.Format(time.RFC3339), report.Kind, report.SubjectID, coach, report.Reason, report.Title, report.Details)
	}
	return table.Flush()
}

func newUnpublishCommand(connect connectFunc, subject string, unpublish func(*moderation.Service, context.Context, uuid.UUID) error) *cli.Command {
	return &cli.Command{
		Name:      "unpublish-" + subject,
		Usage:     "hide a " + subject + " from the public, and prevent publishing it again",
		ArgsUsage: "ID",
		Action: connect(func(ctx context.Context, command *cli.Command, deps dependencies) error {
			id, err := uuid.Parse(command.Args().First())
			if err != nil {
				return fmt.Errorf("parse %s ID %q: %w", subject, command.Args().First(), err)
			}
			return unpublish(moderation.NewService(deps.db), ctx, id)
		}),
	}
}
