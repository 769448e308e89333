// Command admin runs operator tasks against the server's database and storage.
package main

import (
	"context"
	"fmt"
	"io"
	"log/slog"
	"os"
	"os/signal"

	"github.com/urfave/cli/v3"
	"gorm.io/gorm"

	"throughline/server/internal/config"
	"throughline/server/internal/database"
	"throughline/server/internal/media"
	"throughline/server/internal/media/storage"
	"throughline/server/internal/moderation"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt)
	err := newRootCommand(os.Environ(), os.Stdout).Run(ctx, os.Args)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "admin:", err)
		os.Exit(1)
	}
}

// dependencies is what a subcommand works with.
type dependencies struct {
	db     *gorm.DB
	files  *media.Files
	output io.Writer
}

type actionFunc func(ctx context.Context, command *cli.Command, deps dependencies) error

// connectFunc turns an actionFunc into an action that connects first, so that --help needs no database.
type connectFunc func(actionFunc) cli.ActionFunc

func newRootCommand(environment []string, output io.Writer) *cli.Command {
	connect := func(action actionFunc) cli.ActionFunc {
		return func(ctx context.Context, command *cli.Command) error {
			settings, err := config.LoadData(environment)
			if err != nil {
				return err
			}
			store, err := storage.Open(ctx, settings.Storage)
			if err != nil {
				return err
			}
			db, err := database.Open(settings.DatabaseURL, settings.DatabaseMaxConnections)
			if err != nil {
				return err
			}
			defer database.Close(db)
			return action(ctx, command, dependencies{db: db, files: media.NewFiles(db, store, slog.Default()), output: output})
		}
	}
	return &cli.Command{
		Name:   "admin",
		Usage:  "operator commands; they read DATABASE_URL and the storage settings",
		Writer: output,
		Commands: []*cli.Command{
			newImportCommand(connect),
			newListReportsCommand(connect),
			newUnpublishCommand(connect, "video", (*moderation.Service).UnpublishVideo),
			newUnpublishCommand(connect, "review", (*moderation.Service).UnpublishReview),
			newUnpublishCommand(connect, "coach", (*moderation.Service).UnpublishCoach),
		},
	}
}
