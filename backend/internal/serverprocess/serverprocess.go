// Package serverprocess runs the production binary on loopback, for the fault tests and the benchmark.
package serverprocess

import (
	"context"
	"encoding/base64"
	"errors"
	"fmt"
	"net"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"syscall"
	"time"
)

const (
	startTimeout      = 30 * time.Second
	readinessInterval = 25 * time.Millisecond
)

// Options describes what a server connects to.
type Options struct {
	DatabaseURL string
	SecretKey   []byte
	// SMTPAddress is the host:port of a plain SMTP server on loopback.
	SMTPAddress string
	// OutputDirectory receives the photos and server.log.
	OutputDirectory string
}

// Process is a server that keeps its addresses when it is stopped and started again.
type Process struct {
	URL        string
	MetricsURL string
	LogPath    string
	// Environment may be changed before Start.
	Environment map[string]string

	binaryPath string
	command    *exec.Cmd
	exited     chan struct{}
	exitErr    error
}

// BuildBinary compiles cmd/lintel into outputDirectory. The working directory must be in the module.
func BuildBinary(ctx context.Context, outputDirectory string) (binaryPath string, err error) {
	binaryPath = filepath.Join(outputDirectory, "lintel")
	output, err := exec.CommandContext(ctx, "go", "build", "-o", binaryPath, "lintel/cmd/lintel").CombinedOutput()
	if err != nil {
		return "", fmt.Errorf("build cmd/lintel: %w\n%s", err, output)
	}
	return binaryPath, nil
}

// BuildEnvironment returns the variables of a server on two free loopback ports.
func BuildEnvironment(options Options) (map[string]string, error) {
	// Both listeners are open at once, so that their ports differ.
	apiListener, apiErr := net.Listen("tcp", "127.0.0.1:0")
	metricsListener, metricsErr := net.Listen("tcp", "127.0.0.1:0")
	if err := errors.Join(apiErr, metricsErr); err != nil {
		return nil, fmt.Errorf("find free ports: %w", err)
	}
	return map[string]string{
		"DATABASE_URL":           options.DatabaseURL,
		"LINTEL_LISTEN_ADDRESS":  apiListener.Addr().String(),
		"LINTEL_METRICS_ADDRESS": metricsListener.Addr().String(),
		"LINTEL_PUBLIC_URL":      "http://" + apiListener.Addr().String(),
		"LINTEL_SECRET_KEY":      base64.StdEncoding.EncodeToString(options.SecretKey),
		"LINTEL_SMTP_URL":        "smtp://" + options.SMTPAddress,
		"LINTEL_MAIL_FROM":       "Lintel <lintel@example.com>",
		"LINTEL_PHOTO_DIRECTORY": filepath.Join(options.OutputDirectory, "photos"),
	}, errors.Join(apiListener.Close(), metricsListener.Close())
}

// New returns a server that has not started.
func New(binaryPath string, options Options) (*Process, error) {
	environment, err := BuildEnvironment(options)
	if err != nil {
		return nil, err
	}
	return &Process{
		URL:         environment["LINTEL_PUBLIC_URL"],
		MetricsURL:  "http://" + environment["LINTEL_METRICS_ADDRESS"],
		LogPath:     filepath.Join(options.OutputDirectory, "server.log"),
		Environment: environment,
		binaryPath:  binaryPath,
	}, nil
}

// Start runs "lintel serve" and returns once /readyz succeeds. The process is killed when ctx is done.
func (p *Process) Start(ctx context.Context) error {
	logFile, err := os.OpenFile(p.LogPath, os.O_CREATE|os.O_APPEND|os.O_WRONLY, 0o600)
	if err != nil {
		return err
	}
	command := exec.CommandContext(ctx, p.binaryPath, "serve")
	command.Stdout, command.Stderr = logFile, logFile
	for name, value := range p.Environment {
		command.Env = append(command.Env, name+"="+value)
	}
	if err := errors.Join(command.Start(), logFile.Close()); err != nil {
		return fmt.Errorf("start server: %w", err)
	}

	p.command, p.exited = command, make(chan struct{})
	go func() {
		p.exitErr = command.Wait()
		close(p.exited)
	}()
	return p.waitUntilReady(ctx)
}

// Stop sends SIGTERM and waits for the process. It fails unless the exit code is zero.
func (p *Process) Stop() error {
	signalErr := p.command.Process.Signal(syscall.SIGTERM)
	<-p.exited
	return errors.Join(signalErr, p.exitErr)
}

// Kill sends SIGKILL and waits for the process.
func (p *Process) Kill() {
	_ = p.command.Process.Kill() // It fails only when the process has already exited.
	<-p.exited
}

// IsReady reports whether /readyz succeeds.
func (p *Process) IsReady(ctx context.Context) bool {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, p.URL+"/readyz", nil)
	if err != nil {
		return false
	}
	response, err := http.DefaultClient.Do(request)
	return err == nil && response.Body.Close() == nil && response.StatusCode == http.StatusOK
}

func (p *Process) waitUntilReady(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, startTimeout)
	defer cancel()
	for !p.IsReady(ctx) {
		select {
		case <-p.exited:
			return fmt.Errorf("server exited before it was ready; see %s", p.LogPath)
		case <-ctx.Done():
			p.Kill()
			return fmt.Errorf("server was not ready within %s; see %s", startTimeout, p.LogPath)
		case <-time.After(readinessInterval):
		}
	}
	return nil
}
