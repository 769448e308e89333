package main

import (
	"context"
	"fmt"

	"github.com/urfave/cli/v3"

	"throughline/server/api"
	"throughline/server/internal/video"
)

func newImportCommand(connect connectFunc) *cli.Command {
	return &cli.Command{
		Name:      "import-video",
		Usage:     "publish a licensed video in the library and print its ID",
		ArgsUsage: "VIDEO_FILE",
		Flags: []cli.Flag{
			&cli.StringFlag{Name: "title", Required: true},
			&cli.StringFlag{Name: "credit", Required: true, Usage: "the attribution that users see"},
			&cli.StringFlag{Name: "license", Required: true, Usage: "the terms or contract under which the video is shown"},
			&cli.StringFlag{Name: "thumbnail", Required: true, Usage: "a JPEG or PNG `FILE`"},
			&cli.StringFlag{Name: "category", Value: string(api.CategoryProSwings)},
			&cli.FloatFlag{Name: "capture-fps", Usage: "the rate at which the scene was captured"},
			&cli.BoolFlag{Name: "retimed", Usage: "playback time is not real time"},
		},
		Action: connect(importVideo),
	}
}

func importVideo(ctx context.Context, command *cli.Command, deps dependencies) error {
	if command.NArg() != 1 {
		return fmt.Errorf("expected one VIDEO_FILE, got %d arguments", command.NArg())
	}
	licensed := video.LicensedVideo{
		VideoPath:     command.Args().First(),
		ThumbnailPath: command.String("thumbnail"),
		Title:         command.String("title"),
		Category:      api.Category(command.String("category")),
		Credit:        command.String("credit"),
		License:       command.String("license"),
		IsRetimed:     command.Bool("retimed"),
	}
	if captureFps := command.Float("capture-fps"); captureFps > 0 {
		licensed.CaptureFps = &captureFps
	}
	id, err := video.ImportLicensedVideo(ctx, deps.db, deps.files, licensed)
	if err != nil {
		return err
	}
	_, err = fmt.Fprintln(deps.output, id)
	return err
}
