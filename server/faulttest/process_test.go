// Package faulttest runs the production binary on loopback while its processes and dependencies fail.
package faulttest

import (
	"encoding/json"
	"fmt"
	"maps"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"tillbook/server/internal/apitest"
)

// binaryPath is the production binary, which TestMain builds.
var binaryPath string

func TestMain(m *testing.M) {
	directory, err := os.MkdirTemp("", "tillbook-faulttest")
	if err != nil {
		panic(err)
	}
	defer os.RemoveAll(directory)
	binaryPath = filepath.Join(directory, "tillbook")
	if output, err := exec.Command("go", "build", "-o", binaryPath, "../cmd/tillbook").CombinedOutput(); err != nil {
		panic(fmt.Sprintf("build the server: %v\n%s", err, output))
	}
	m.Run()
}

// newCommand returns the binary's command, in an empty directory and with only the given environment.
func newCommand(t *testing.T, environments []apitest.Variables, arguments ...string) *exec.Cmd {
	variables := apitest.Variables{}
	for _, environment := range environments {
		maps.Copy(variables, environment)
	}
	variables["HTTP_ADDR"], variables["LOG_LEVEL"] = "127.0.0.1:0", "info"

	command := exec.Command(binaryPath, arguments...)
	command.Dir = t.TempDir()
	for name, value := range variables {
		command.Env = append(command.Env, name+"="+value)
	}
	return command
}

// instance is a "tillbook serve" process. It is killed when the test ends.
type instance struct {
	*exec.Cmd
	URL string
	log *apitest.LogBuffer
}

// startInstance returns an instance that is listening. Later environments override earlier ones.
func startInstance(t *testing.T, environments ...apitest.Variables) *instance {
	t.Helper()
	started := spawnInstance(t, environments...)
	started.waitUntilListening(t)
	return started
}

func spawnInstance(t *testing.T, environments ...apitest.Variables) *instance {
	t.Helper()
	spawned := &instance{Cmd: newCommand(t, environments, "serve"), log: &apitest.LogBuffer{}}
	spawned.Stderr = spawned.log
	require.NoError(t, spawned.Start())
	t.Cleanup(func() {
		// Both fail if the test has already ended the process.
		_ = spawned.Process.Kill()
		_ = spawned.Wait()
		if t.Failed() {
			t.Logf("instance log:\n%s", spawned.log)
		}
	})
	return spawned
}

func (i *instance) waitUntilListening(t *testing.T) {
	t.Helper()
	apitest.WaitUntil(t, "the instance listens", func() bool {
		for line := range strings.Lines(i.log.String()) {
			var entry struct{ Msg, Address string }
			if json.Unmarshal([]byte(line), &entry) == nil && entry.Msg == "listening" {
				i.URL = "http://" + entry.Address
			}
		}
		return i.URL != ""
	})
}
