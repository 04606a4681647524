package workflow

import (
	"bytes"
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillbook/server/internal/apperror"
)

const idempotencyKeyLifetime = 180 * 24 * time.Hour

type idempotencyKey struct {
	UserID      uuid.UUID
	Key         string
	RequestHash []byte
	RecordID    uuid.UUID
	CreatedAt   time.Time
}

// hashRequest identifies a request by its parsed content, so whitespace and key order don't matter.
func hashRequest(parts ...any) ([]byte, error) {
	hash := sha256.New()
	if err := json.NewEncoder(hash).Encode(parts); err != nil {
		return nil, fmt.Errorf("hash request: %w", err)
	}
	return hash.Sum(nil), nil
}

// claim stores the key in tx. If an earlier request committed it, claim returns that request's
// record ID instead. A concurrent request with the same key waits on the primary key.
func (k idempotencyKey) claim(tx *gorm.DB) (replayedRecordID *uuid.UUID, err error) {
	result := tx.Exec(`
		INSERT INTO idempotency_keys (user_id, key, request_hash, record_id, created_at) VALUES (?, ?, ?, ?, ?)
		ON CONFLICT DO NOTHING`, k.UserID, k.Key, k.RequestHash, k.RecordID, k.CreatedAt)
	if result.Error != nil {
		return nil, fmt.Errorf("store idempotency key: %w", result.Error)
	}
	if result.RowsAffected == 1 {
		return nil, nil
	}

	var storedKey idempotencyKey
	if err := tx.Where("user_id = ? AND key = ?", k.UserID, k.Key).Take(&storedKey).Error; err != nil {
		return nil, fmt.Errorf("read idempotency key: %w", err)
	}
	if !bytes.Equal(storedKey.RequestHash, k.RequestHash) {
		return nil, apperror.Unprocessable("idempotency_key_reused", "Idempotency-Key was already used for another request")
	}
	return &storedKey.RecordID, nil
}

// DeleteExpiredKeys deletes the idempotency keys that are older than 180 days at now.
func DeleteExpiredKeys(db *gorm.DB, now time.Time) error {
	return db.Exec("DELETE FROM idempotency_keys WHERE created_at < ?", now.Add(-idempotencyKeyLifetime)).Error
}
