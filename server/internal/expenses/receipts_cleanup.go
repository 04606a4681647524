package expenses

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillbook/server/internal/logging"
	"tillbook/server/internal/workflow"
)

// unreferencedReceiptLifetime exceeds the timeout of an upload, so that the cleanup never deletes one in progress.
const unreferencedReceiptLifetime = time.Hour

// unreferencedReceipt is an object that may be in the bucket although no expense refers to it. Its row
// is committed before the object can be in that state, so no failure or crash loses track of an object.
type unreferencedReceipt struct {
	ObjectKey string `gorm:"primaryKey"`
	CreatedAt time.Time
}

// DeleteUnreferencedReceipts deletes the objects that failed uploads and failed deletions left in the bucket.
func (s *Service) DeleteUnreferencedReceipts(ctx context.Context) error {
	var receipts []unreferencedReceipt
	if err := s.DB.WithContext(ctx).Find(&receipts, "created_at < ?", s.Now().Add(-unreferencedReceiptLifetime)).Error; err != nil {
		return fmt.Errorf("list unreferenced receipts: %w", err)
	}
	for _, receipt := range receipts {
		if err := s.deleteObject(ctx, receipt.ObjectKey); err != nil {
			return err
		}
	}
	return nil
}

// discardReceipt deletes the current receipt of the expense id, if any, once write is committed.
func (s *Service) discardReceipt(write *workflow.Write, id uuid.UUID) error {
	receiptID, err := findReceiptID(write.Tx, id)
	if err != nil || receiptID == nil {
		return err
	}
	key := formatReceiptKey(id, *receiptID)
	write.RunAfterCommit(func(ctx context.Context) {
		if err := s.deleteObject(ctx, key); err != nil {
			logging.GetLogger(ctx).Warn("a discarded receipt is left to the cleanup job", "key", key, "error", err)
		}
	})
	return markUnreferenced(write.Tx, key, write.Now)
}

func (s *Service) deleteObject(ctx context.Context, key string) error {
	if err := s.bucket.Delete(ctx, key); err != nil {
		return err
	}
	return unmarkUnreferenced(s.DB.WithContext(ctx), key)
}

func markUnreferenced(db *gorm.DB, key string, now time.Time) error {
	if err := db.Create(&unreferencedReceipt{ObjectKey: key, CreatedAt: now}).Error; err != nil {
		return fmt.Errorf("mark %s as unreferenced: %w", key, err)
	}
	return nil
}

func unmarkUnreferenced(db *gorm.DB, key string) error {
	if err := db.Delete(&unreferencedReceipt{ObjectKey: key}).Error; err != nil {
		return fmt.Errorf("unmark %s as unreferenced: %w", key, err)
	}
	return nil
}
