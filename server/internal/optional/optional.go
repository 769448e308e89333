// Package optional reads the pointers that represent optional request fields.
package optional

// GetOrZero returns *value, or the zero value if value is nil.
func GetOrZero[T any](value *T) T {
	if value == nil {
		var zero T
		return zero
	}
	return *value
}

// Assign copies *value to target unless value is nil.
func Assign[T any](target, value *T) {
	if value != nil {
		*target = *value
	}
}
