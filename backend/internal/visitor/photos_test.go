package visitor_test

import (
	"bytes"
	"encoding/binary"
	"mime/multipart"
	"net/http"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/internal/httpapi/generated"
	"lintel/internal/identity"
	"lintel/internal/photo"
	"lintel/internal/photo/phototest"
	"lintel/internal/servertest"
)

func uploadPhoto(t *testing.T, user *servertest.User, id uuid.UUID, content []byte) *servertest.Response {
	t.Helper()
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	part, err := writer.CreateFormFile("photo", "photo.jpg")
	require.NoError(t, err)
	_, err = part.Write(content)
	require.NoError(t, err)
	require.NoError(t, writer.Close())
	return user.SendBytes(http.MethodPut, "/visitor-photos/"+id.String(), writer.FormDataContentType(), body.Bytes())
}

func (f fixture) createVisitWithPhoto(t *testing.T) (visit generated.Visitor, filePath string) {
	t.Helper()
	request := f.org.BuildVisit()
	request.PhotoID = new(uuid.New())
	uploadPhoto(t, f.host, *request.PhotoID, phototest.AddExif(phototest.EncodeJPEG(t, 64, 32), binary.BigEndian, 1)).RequireSuccess()
	return f.host.CreateApprovedVisit(request), filepath.Join(f.server.PhotoDirectory, request.PhotoID.String())
}

func TestGuardGetsPhotoWithoutMetadata(t *testing.T) {
	f := newFixture(t)
	visit, _ := f.createVisitWithPhoto(t)

	actual := f.guard.Get(visit.PhotoURL.MustGet()).Body

	assert.Equal(t, "image/jpeg", http.DetectContentType(actual))
	assert.NotContains(t, string(actual), phototest.MetadataMarker)
}

func TestPhotoIsEncryptedOnDisk(t *testing.T) {
	f := newFixture(t)
	visit, filePath := f.createVisitWithPhoto(t)

	stored, err := os.ReadFile(filePath)

	require.NoError(t, err)
	actual, err := f.server.Keyring.Decrypt(stored)
	require.NoError(t, err)
	assert.Equal(t, f.host.Get(visit.PhotoURL.MustGet()).Body, actual)
}

func TestPhotoIsServedOnlyToReadersOfVisit(t *testing.T) {
	f := newFixture(t)
	visit, _ := f.createVisitWithPhoto(t)

	f.org.AddUser(identity.RoleEmployee).Get(visit.PhotoURL.MustGet()).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestInvalidPhotoGetsErrorThatNamesCause(t *testing.T) {
	f := newFixture(t)
	testCases := []struct {
		content                    []byte
		expectedStatus             int
		expectedCode, expectedText string
	}{
		{[]byte("%PDF-1.7"), http.StatusUnprocessableEntity, "photoNotImage", "JPEG or PNG"},
		{phototest.EncodePNGHeader(6000, 6000), http.StatusUnprocessableEntity, "photoTooManyPixels", "25 megapixels"},
		{make([]byte, photo.MaxByteCount+1), http.StatusRequestEntityTooLarge, "photoTooLarge", "8 MB"},
		{make([]byte, 9<<20), http.StatusRequestEntityTooLarge, "bodyTooLarge", "8 MB"},
	}
	for _, testCase := range testCases {
		response := uploadPhoto(t, f.host, uuid.New(), testCase.content)

		assert.Contains(t, response.RequireProblem(testCase.expectedStatus, testCase.expectedCode).UserMessage, testCase.expectedText)
	}
}

func TestUploadWithoutPhotoPartIsMalformed(t *testing.T) {
	f := newFixture(t)

	response := f.host.SendBytes(http.MethodPut, "/visitor-photos/"+uuid.NewString(), "multipart/form-data; boundary=b", []byte("--b--"))

	response.RequireProblem(http.StatusBadRequest, "malformedRequest")
}

func TestOnlyUploaderRetriesOrAttachesPhoto(t *testing.T) {
	f := newFixture(t)
	content, request := phototest.EncodePNG(t, 8, 8), f.org.BuildVisit()
	request.PhotoID = new(uuid.New())
	uploadPhoto(t, f.host, *request.PhotoID, content).RequireSuccess()

	uploadPhoto(t, f.host, *request.PhotoID, content).RequireSuccess()
	uploadPhoto(t, f.guard, *request.PhotoID, content).RequireProblem(http.StatusConflict, "idConflict")
	f.guard.Post("/visitors", request).RequireProblem(http.StatusNotFound, "photoNotFound")
}

func TestPhotoIsErasedAfterRetentionPeriod(t *testing.T) {
	f := newFixture(t)
	f.org.UpdatePolicy(generated.OrganizationUpdate{RetentionDays: new(30)})
	visit, filePath := f.createVisitWithPhoto(t)
	f.server.Clock.Set(visit.WindowEnd.AddDate(0, 0, 30))
	f.server.RunJobs()
	require.FileExists(t, filePath)

	f.server.Clock.Advance(time.Minute)
	f.server.RunJobs()

	assert.NoFileExists(t, filePath)
	assert.True(t, f.host.GetVisit(visit.ID).PhotoURL.IsNull())
}

func TestUnattachedPhotoIsErasedAfterOneDay(t *testing.T) {
	f := newFixture(t)
	id := uuid.New()
	filePath := filepath.Join(f.server.PhotoDirectory, id.String())
	uploadPhoto(t, f.host, id, phototest.EncodePNG(t, 8, 8)).RequireSuccess()
	require.FileExists(t, filePath)

	f.server.Clock.Advance(25 * time.Hour)
	f.server.RunJobs()

	assert.NoFileExists(t, filePath)
}
