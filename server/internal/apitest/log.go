package apitest

import (
	"bytes"
	"encoding/json"
	"strings"
	"sync"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

// AuditEntry is one line of the audit trail.
type AuditEntry struct {
	ActorID  uuid.UUID `json:"actor_id"`
	EntityID uuid.UUID `json:"entity_id"`
	Field    string    `json:"field"`
	Before   string    `json:"before"`
	After    string    `json:"after"`
}

// LogBuffer collects a log. It may be read while it is written.
type LogBuffer struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

func (b *LogBuffer) Write(data []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.Write(data)
}

func (b *LogBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.String()
}

// GetLog returns the JSON lines that the server has logged.
func (s *Server) GetLog() string {
	return s.log.String()
}

// ListAuditEntries returns the audit trail so far.
func (s *Server) ListAuditEntries() []AuditEntry {
	s.t.Helper()
	var entries []AuditEntry
	for line := range strings.Lines(s.GetLog()) {
		if strings.Contains(line, `"msg":"audit"`) {
			var entry AuditEntry
			require.NoError(s.t, json.Unmarshal([]byte(line), &entry))
			entries = append(entries, entry)
		}
	}
	return entries
}
