package api

import (
	"context"
	"errors"
	"io"
	"mime/multipart"
	"net/http"

	"github.com/go-chi/chi/v5"

	"lakmus/server/internal/model"
)

func (s *server) CreateUpload(ctx context.Context, request CreateUploadRequestObject) (CreateUploadResponseObject, error) {
	file, err := findPart(request.Body, "file")
	if err != nil {
		return nil, err
	}
	upload, err := s.Media.Upload(ctx, file)
	return CreateUpload201JSONResponse{StorageKey: upload.StorageKey, Width: upload.Width, Height: upload.Height}, err
}

func findPart(form *multipart.Reader, name string) (*multipart.Part, error) {
	for {
		part, err := form.NextPart()
		switch {
		case errors.Is(err, io.EOF):
			return nil, model.NewFieldError(name, model.FieldRequired)
		case err != nil:
			return nil, errMalformedBody
		case part.FormName() == name:
			return part, nil
		}
	}
}

func (s *server) getMedia(w http.ResponseWriter, r *http.Request) {
	query := r.URL.Query()
	image, err := s.Media.ReadFile(r.Context(), chi.URLParam(r, "storageKey"), query.Get("expires"), query.Get("signature"))
	if err != nil {
		writeError(w, r, err)
		return
	}
	w.Header().Set("Content-Type", "image/jpeg")
	if _, err := w.Write(image); err != nil {
		recordFailure(r.Context(), err)
	}
}

func (s *server) toMarkedImage(image model.ReportImage) MarkedImage {
	return MarkedImage{URL: s.Media.SignPath(image.StorageKey), Width: image.Width, Height: image.Height, Marks: image.Marks}
}
