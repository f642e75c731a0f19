//go:build faults

// Package faulttest runs two `tillsight serve` processes, and stops or kills what they depend on.
// It needs redis-server and minio on PATH:
//
//	go test -tags faults ./internal/faulttest
package faulttest

import (
	"log"
	"os"
	"os/exec"
	"path/filepath"
	"testing"
)

// serverBinaryPath is the production binary, built with the race detector.
var serverBinaryPath string

func TestMain(m *testing.M) {
	buildDirectory, err := os.MkdirTemp("", "tillsight-faulttest")
	if err != nil {
		log.Panicf("create build directory: %v", err)
	}
	defer os.RemoveAll(buildDirectory)
	serverBinaryPath = filepath.Join(buildDirectory, "tillsight")
	if output, err := exec.Command("go", "build", "-race", "-o", serverBinaryPath, "tillsight/cmd/tillsight").CombinedOutput(); err != nil {
		log.Panicf("build cmd/tillsight: %v\n%s", err, output)
	}
	m.Run()
}
