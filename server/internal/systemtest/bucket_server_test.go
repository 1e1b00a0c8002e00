package systemtest

import (
	"net/http/httptest"
	"testing"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"

	"lakmus/server/internal/testutil"
)

const bucketName = "media"

// bucketServer is an S3 server on loopback, which replicas reach through proxy.
type bucketServer struct {
	backend  *s3mem.Backend
	proxy    *proxy
	mediaURL string
}

func startBucketServer(tb testing.TB) *bucketServer {
	tb.Helper()
	backend := s3mem.New()
	testutil.RequireNoError(tb, backend.CreateBucket(bucketName))
	server := httptest.NewServer(gofakes3.New(backend).Server())
	tb.Cleanup(server.Close)
	bucketProxy := startProxy(tb, "tcp", server.Listener.Addr().String())
	endpoint := "http://" + bucketProxy.listener.Addr().String()
	return &bucketServer{
		backend:  backend,
		proxy:    bucketProxy,
		mediaURL: "s3://" + bucketName + "?region=us-east-1&use_path_style=true&endpoint=" + endpoint,
	}
}

func (b *bucketServer) countObjects(tb testing.TB) int {
	tb.Helper()
	objects, err := b.backend.ListBucket(bucketName, nil, gofakes3.ListBucketPage{})
	testutil.RequireNoError(tb, err)
	return len(objects.Contents)
}
