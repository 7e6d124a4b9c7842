// Command lintel is the production server and its administration commands.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"io"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"

	"lintel/internal/config"
	"lintel/internal/postgres"
)

const usage = `Usage: lintel <command> [flags]

Commands:
  serve                Serve the API until SIGINT or SIGTERM
  migrate              Apply pending schema migrations
  create-organization  Create an organization that has only its admin

Configuration comes from DATABASE_URL and the LINTEL_* environment variables.`

// invocation is what a command receives from its process.
type invocation struct {
	arguments   []string
	environment map[string]string
	output      io.Writer
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runCommand(ctx, invocation{arguments: os.Args[1:], environment: env.ToMap(os.Environ()), output: os.Stdout})
	stop()
	if err != nil && !errors.Is(err, flag.ErrHelp) {
		fmt.Fprintln(os.Stderr, "lintel:", err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, call invocation) error {
	if len(call.arguments) == 0 {
		return fmt.Errorf("missing command\n\n%s", usage)
	}
	switch name := call.arguments[0]; name {
	case "serve":
		return runServe(ctx, call)
	case "migrate":
		return runMigrate(call)
	case "create-organization":
		return runCreateOrganization(ctx, call)
	case "help", "-h", "--help":
		_, err := fmt.Fprintln(call.output, usage)
		return err
	default:
		return fmt.Errorf("unknown command %q\n\n%s", name, usage)
	}
}

func (call invocation) newFlagSet() *flag.FlagSet {
	flags := flag.NewFlagSet("lintel "+call.arguments[0], flag.ContinueOnError)
	flags.SetOutput(call.output)
	return flags
}

func (call invocation) parseFlags(flags *flag.FlagSet) error {
	if err := flags.Parse(call.arguments[1:]); err != nil {
		return err
	}
	if flags.NArg() > 0 {
		return fmt.Errorf("unexpected argument %q: quote a value that contains spaces", flags.Arg(0))
	}
	return nil
}

func runMigrate(call invocation) error {
	if err := call.parseFlags(call.newFlagSet()); err != nil {
		return err
	}
	database, err := config.LoadDatabase(call.environment)
	if err != nil {
		return err
	}
	if err := postgres.Migrate(database.URL); err != nil {
		return err
	}
	_, err = fmt.Fprintln(call.output, "The schema is up to date.")
	return err
}
