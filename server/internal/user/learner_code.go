package user

import (
	"crypto/rand"
	"strings"
	"unicode"
)

const (
	// Omits 0, 1, I and O, which are easy to misread. Its 32 characters divide a byte evenly.
	learnerCodeAlphabet = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"
	learnerCodeLength   = 8
)

// GenerateLearnerCode returns a random code with 40 bits of entropy.
func GenerateLearnerCode() string {
	code := make([]byte, learnerCodeLength)
	rand.Read(code)
	for index, value := range code {
		code[index] = learnerCodeAlphabet[int(value)%len(learnerCodeAlphabet)]
	}
	return string(code)
}

// NormalizeLearnerCode removes spaces and dashes from a typed code and converts it to upper case.
func NormalizeLearnerCode(typedCode string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsSpace(character) || unicode.Is(unicode.Dash, character) {
			return -1
		}
		return unicode.ToUpper(character)
	}, typedCode)
}
