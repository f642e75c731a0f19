//go:build faults

// Package faulttest runs two `tillsight serve` processes, and stops or kills what they depend on.
// It needs redis-server and minio on PATH:
//
//	go test -tags faults ./internal/faulttest
package faulttest

import (
	"flag"
	"log"
	"os"
	"os/exec"
	"path/filepath"
	"strconv"
	"testing"
)

// serverBinaryPath is the production binary, built with the race detector unless benchmarks are running.
var serverBinaryPath string

func TestMain(m *testing.M) {
	buildDirectory, err := os.MkdirTemp("", "tillsight-faulttest")
	if err != nil {
		log.Panicf("create build directory: %v", err)
	}
	defer os.RemoveAll(buildDirectory)
	serverBinaryPath = filepath.Join(buildDirectory, "tillsight")
	flag.Parse()
	raceFlag := "-race=" + strconv.FormatBool(flag.Lookup("test.bench").Value.String() == "")
	if output, err := exec.Command("go", "build", raceFlag, "-o", serverBinaryPath, "tillsight/cmd/tillsight").CombinedOutput(); err != nil {
		log.Panicf("build cmd/tillsight: %v\n%s", err, output)
	}
	m.Run()
}
