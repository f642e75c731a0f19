package testutil

import (
	"strings"
	"sync"
	"testing"
)

// LogBuffer collects a server's log. It is safe for concurrent use.
type LogBuffer struct {
	mutex sync.Mutex
	text  strings.Builder
}

// NewLogBuffer returns a LogBuffer that is printed if the test fails.
func NewLogBuffer(t testing.TB) *LogBuffer {
	t.Helper()
	buffer := &LogBuffer{}
	t.Cleanup(func() {
		if t.Failed() {
			t.Log("server log:\n" + buffer.String())
		}
	})
	return buffer
}

func (b *LogBuffer) Write(data []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.text.Write(data)
}

func (b *LogBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.text.String()
}

// WaitForText returns once the log contains text.
func (b *LogBuffer) WaitForText(t testing.TB, text string) {
	t.Helper()
	WaitUntil(t, "the log contains "+text, func() bool { return strings.Contains(b.String(), text) })
}
