package postgres

import (
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
)

// uuidCodec transfers a uuid.UUID as its 16 bytes. By default pgx converts it through its text
// form, which takes over a tenth of the server's CPU time for a punch.
type uuidCodec struct {
	pgtype.UUIDCodec
}

func (c uuidCodec) PlanEncode(typeMap *pgtype.Map, oid uint32, format int16, value any) pgtype.EncodePlan {
	switch value.(type) {
	case uuid.UUID, *uuid.UUID:
		if format == pgtype.BinaryFormatCode {
			return binaryUUIDPlan{}
		}
	}
	return c.UUIDCodec.PlanEncode(typeMap, oid, format, value)
}

func (c uuidCodec) PlanScan(typeMap *pgtype.Map, oid uint32, format int16, target any) pgtype.ScanPlan {
	if _, isUUID := target.(*uuid.UUID); isUUID && format == pgtype.BinaryFormatCode {
		return binaryUUIDPlan{}
	}
	return c.UUIDCodec.PlanScan(typeMap, oid, format, target)
}

type binaryUUIDPlan struct{}

// Encode is not called for a nil pointer, which pgx sends as NULL.
func (binaryUUIDPlan) Encode(value any, buffer []byte) ([]byte, error) {
	if pointer, isPointer := value.(*uuid.UUID); isPointer {
		return append(buffer, pointer[:]...), nil
	}
	id := value.(uuid.UUID)
	return append(buffer, id[:]...), nil
}

// Scan reads NULL as uuid.Nil.
func (binaryUUIDPlan) Scan(source []byte, target any) error {
	id := target.(*uuid.UUID)
	if source == nil {
		*id = uuid.Nil
		return nil
	}
	return id.UnmarshalBinary(source)
}
