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
	"strconv"
	"testing"

	"tillsight/internal/testutil"
)

// serverBinaryPath is the production binary, built with the race detector unless benchmarks are running.
var serverBinaryPath string

func TestMain(m *testing.M) {
	buildDirectory, err := os.MkdirTemp("", "tillsight-faulttest")
	if err != nil {
		log.Panicf("create build directory: %v", err)
	}
	defer os.RemoveAll(buildDirectory)
	flag.Parse()
	raceFlag := "-race=" + strconv.FormatBool(flag.Lookup("test.bench").Value.String() == "")
	if serverBinaryPath, err = testutil.BuildServerBinary(buildDirectory, raceFlag); err != nil {
		log.Panic(err)
	}
	m.Run()
}
