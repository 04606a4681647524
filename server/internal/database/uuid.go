package database

import (
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
)

// registerUUIDEncoding lets pgx send a uuid.UUID parameter as its 16 bytes. Without it, pgx formats
// each one as text and parses it back, which takes a tenth of the server's time on a write.
func registerUUIDEncoding(types *pgtype.Map) {
	tryWrapUUID := func(value any) (pgtype.WrappedEncodePlanNextSetter, any, bool) {
		converted, ok := convertUUID(value)
		if !ok {
			return nil, nil, false
		}
		return &uuidEncodePlan{}, converted, true
	}
	types.TryWrapEncodePlanFuncs = append([]pgtype.TryWrapEncodePlanFunc{tryWrapUUID}, types.TryWrapEncodePlanFuncs...)
}

func convertUUID(value any) (converted pgtype.UUID, ok bool) {
	switch id := value.(type) {
	case uuid.UUID:
		return pgtype.UUID{Bytes: id, Valid: true}, true
	case *uuid.UUID:
		if id == nil {
			return pgtype.UUID{}, true
		}
		return pgtype.UUID{Bytes: *id, Valid: true}, true
	default:
		return pgtype.UUID{}, false
	}
}

type uuidEncodePlan struct {
	next pgtype.EncodePlan
}

func (p *uuidEncodePlan) SetNext(next pgtype.EncodePlan) { p.next = next }

func (p *uuidEncodePlan) Encode(value any, buffer []byte) ([]byte, error) {
	converted, _ := convertUUID(value)
	return p.next.Encode(converted, buffer)
}
