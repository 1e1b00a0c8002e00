package web

import (
	"crypto/sha256"
	"embed"
	"encoding/hex"
	"fmt"
	"io/fs"
	"net/http"
	"strconv"

	"github.com/go-chi/chi/v5"
)

//go:embed assets
var assetFiles embed.FS

// assetDigests maps the path of each file in assetFiles to a digest of its content.
var assetDigests = computeAssetDigests()

func computeAssetDigests() map[string]string {
	digests := map[string]string{}
	err := fs.WalkDir(assetFiles, "assets", func(path string, entry fs.DirEntry, err error) error {
		if err != nil || entry.IsDir() {
			return err
		}
		content, err := assetFiles.ReadFile(path)
		digest := sha256.Sum256(content)
		digests[path] = hex.EncodeToString(digest[:6])
		return err
	})
	if err != nil {
		panic(fmt.Errorf("read embedded assets: %w", err))
	}
	return digests
}

// buildAssetPath returns a path that changes with the asset's content, so caches may keep it forever.
func buildAssetPath(name string) string {
	return "/assets/" + name + "?v=" + assetDigests["assets/"+name]
}

func serveAsset(writer http.ResponseWriter, request *http.Request) error {
	return serveAssetFile(writer, request, "assets/"+chi.URLParam(request, "*"))
}

func serveFavicon(writer http.ResponseWriter, request *http.Request) error {
	return serveAssetFile(writer, request, "assets/images/icon.png")
}

func serveAssetFile(writer http.ResponseWriter, request *http.Request, path string) error {
	digest, exists := assetDigests[path]
	if !exists {
		return errPageNotFound
	}
	cacheControl := "public, max-age=604800"
	if request.URL.Query().Get("v") == digest {
		cacheControl = "public, max-age=31536000, immutable"
	}
	writer.Header().Set("Cache-Control", cacheControl)
	writer.Header().Set("ETag", "W/"+strconv.Quote(digest))
	http.ServeFileFS(writer, request, assetFiles, path)
	return nil
}
