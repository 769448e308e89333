package storage

import (
	"fmt"
	"io"
)

// rangeReader makes a remote object seekable. It streams from the current
// offset, and starts a new request at the first Read after the offset changes.
type rangeReader struct {
	sizeBytes int64
	openAt    func(offset int64) (io.ReadCloser, error)

	offset int64
	body   io.ReadCloser
}

func (r *rangeReader) Read(buffer []byte) (int, error) {
	if r.offset >= r.sizeBytes {
		return 0, io.EOF
	}
	if r.body == nil {
		body, err := r.openAt(r.offset)
		if err != nil {
			return 0, err
		}
		r.body = body
	}
	byteCount, err := r.body.Read(buffer)
	r.offset += int64(byteCount)
	return byteCount, err
}

func (r *rangeReader) Seek(offset int64, whence int) (int64, error) {
	switch whence {
	case io.SeekCurrent:
		offset += r.offset
	case io.SeekEnd:
		offset += r.sizeBytes
	}
	if offset < 0 {
		return 0, fmt.Errorf("seek to negative offset %d", offset)
	}
	if offset == r.offset {
		return offset, nil
	}
	r.offset = offset
	return offset, r.Close()
}

func (r *rangeReader) Close() error {
	if r.body == nil {
		return nil
	}
	body := r.body
	r.body = nil
	return body.Close()
}
