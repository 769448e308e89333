package config

import (
	"crypto/hmac"
	"crypto/sha256"
)

// SigningKey is the server's root secret.
type SigningKey string

// DeriveKey returns an independent key for purpose, so that a signature made
// for one purpose is invalid for every other.
func (k SigningKey) DeriveKey(purpose string) Key {
	return Key(k).ComputeMAC(purpose)
}

// Key is an HMAC-SHA256 key.
type Key []byte

// ComputeMAC returns the HMAC-SHA256 of message.
func (k Key) ComputeMAC(message string) []byte {
	mac := hmac.New(sha256.New, k)
	mac.Write([]byte(message))
	return mac.Sum(nil)
}
