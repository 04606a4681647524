package expenses

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"io"
	"net/http"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillbook/server/api"
	"tillbook/server/internal/apperror"
	"tillbook/server/internal/auth"
	"tillbook/server/internal/storage"
	"tillbook/server/internal/workflow"
)

// contentTypeHeaderBytes is how much of a file http.DetectContentType reads.
const contentTypeHeaderBytes = 512

var receiptContentTypes = []string{"image/jpeg", "image/png", "image/webp"}

// errReadyToUpload rolls back the dry run that precedes an upload.
var errReadyToUpload = errors.New("the receipt passed its checks")

// AttachReceipt stores image as the receipt of the expense id. It returns nil
// for a repeated request whose expense is deleted or no longer visible.
func (s *Service) AttachReceipt(ctx context.Context, caller workflow.Caller, id uuid.UUID, image io.ReadSeeker) (*api.Expense, error) {
	contentType, imageHash, err := inspectImage(image)
	if err != nil {
		return nil, fmt.Errorf("read the uploaded receipt: %w", err)
	}

	// A slow bucket must not hold a database connection, so the upload runs between a dry run and the write.
	replayed, err := s.Amend(ctx, caller, id, imageHash, func(write *workflow.Write) error {
		if err := checkReceipt(write, contentType); err != nil {
			return err
		}
		return errReadyToUpload
	})
	if !errors.Is(err, errReadyToUpload) {
		return replayed, err
	}

	receiptID := uuid.New()
	key := formatReceiptKey(id, receiptID)
	if err := markUnreferenced(s.DB.WithContext(ctx), key, s.Now()); err != nil {
		return nil, err
	}
	if err := s.bucket.Put(ctx, key, contentType, image); err != nil {
		return nil, err
	}

	return s.Amend(ctx, caller, id, imageHash, func(write *workflow.Write) error {
		if err := checkReceipt(write, contentType); err != nil {
			return err
		}
		if err := s.discardReceipt(write, id); err != nil {
			return err
		}
		if err := unmarkUnreferenced(write.Tx, key); err != nil {
			return err
		}
		return write.Tx.Exec("UPDATE expenses SET receipt_id = ? WHERE id = ?", receiptID, id).Error
	})
}

// OpenReceipt returns the receipt of an expense that principal may see. The caller closes its body.
func (s *Service) OpenReceipt(ctx context.Context, principal auth.Principal, id uuid.UUID) (storage.Object, error) {
	receiptID, err := findReceiptID(Definition.QueryVisible(s.DB.WithContext(ctx), principal), id)
	if err != nil {
		return storage.Object{}, err
	}
	if receiptID == nil {
		return storage.Object{}, apperror.NotFound("receipt")
	}
	return s.bucket.Get(ctx, formatReceiptKey(id, *receiptID))
}

// inspectImage reads image, and seeks back to its start.
func inspectImage(image io.ReadSeeker) (contentType, imageHash string, err error) {
	header, err := io.ReadAll(io.LimitReader(image, contentTypeHeaderBytes))
	if err != nil {
		return "", "", err
	}
	hash := sha256.New()
	hash.Write(header)
	if _, err := io.Copy(hash, image); err != nil {
		return "", "", err
	}
	_, err = image.Seek(0, io.SeekStart)
	return http.DetectContentType(header), fmt.Sprintf("%x", hash.Sum(nil)), err
}

// checkReceipt accepts a first receipt in any status, because its upload may trail the submission.
func checkReceipt(write *workflow.Write, contentType string) error {
	receiptID, err := findReceiptID(write.Tx, write.Record.ID)
	switch {
	case err != nil:
		return err
	case receiptID != nil && write.Record.Status != StatusDraft:
		return workflow.NewStaleError(write.Record)
	case !slices.Contains(receiptContentTypes, contentType):
		return apperror.Unprocessable("unsupported_file", "file must be a JPEG, PNG or WebP image, and is "+contentType)
	}
	return nil
}

func findReceiptID(query *gorm.DB, expenseID uuid.UUID) (*uuid.UUID, error) {
	var row expense
	if err := query.Select("receipt_id").Find(&row, "id = ?", expenseID).Error; err != nil {
		return nil, fmt.Errorf("read the receipt of expense %s: %w", expenseID, err)
	}
	return row.ReceiptID, nil
}

func formatReceiptKey(expenseID, receiptID uuid.UUID) string {
	return fmt.Sprintf("receipts/%s/%s", expenseID, receiptID)
}

// formatReceiptURL includes receiptID so that a replacement bypasses an image cache.
func formatReceiptURL(expenseID, receiptID uuid.UUID) string {
	return fmt.Sprintf("/expenses/%s/receipt?v=%s", expenseID, receiptID)
}
