package httpapi

import (
	"errors"
	"fmt"
	"io"
	"mime"
	"net/http"
	"time"
)

const downloadTimeout = 30 * time.Minute

// timesheetDownload is a response that writes its CSV file while the rows are being read.
type timesheetDownload struct {
	fileName string
	writeCSV func(output io.Writer) error
}

func (d timesheetDownload) VisitGetTimesheetExportResponse(w http.ResponseWriter) error {
	controller := http.NewResponseController(w)
	if err := controller.SetWriteDeadline(time.Now().Add(downloadTimeout)); err != nil {
		return fmt.Errorf("extend the write deadline: %w", err)
	}
	w.Header().Set("Content-Type", "text/csv; charset=utf-8")
	w.Header().Set("Content-Disposition", mime.FormatMediaType("attachment", map[string]string{"filename": d.fileName}))
	w.WriteHeader(http.StatusOK)

	if err := d.writeCSV(w); err != nil {
		// An expired deadline aborts the response. Ending it normally would leave the client with a
		// file that looks complete but lacks people.
		return errors.Join(err, controller.SetWriteDeadline(time.Unix(1, 0)))
	}
	return nil
}
