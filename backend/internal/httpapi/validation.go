package httpapi

import (
	"bytes"
	"encoding/json"
	"errors"
	"io"
	"mime"
	"net/http"
	"net/url"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"

	"lintel/internal/textinput"
)

// validateRequest checks r against its operation, and replaces r.Body with the validated bytes.
func validateRequest(operation Operation, w http.ResponseWriter, r *http.Request) error {
	if err := validateParameters(operation, r); err != nil {
		return err
	}
	definition := operation.Route.Operation.RequestBody
	if definition == nil {
		return nil
	}
	body, err := readBody(w, r, operation.MaxBodyBytes)
	if err != nil {
		return err
	}
	if len(body) > 0 || definition.Value.Required {
		if body, err = validateBody(definition.Value.Content, r.Header.Get("Content-Type"), body); err != nil {
			return err
		}
	}
	setBody(r, body)
	return nil
}

func setBody(r *http.Request, body []byte) {
	r.Body = io.NopCloser(bytes.NewReader(body))
}

func validateParameters(operation Operation, r *http.Request) error {
	query, err := url.QueryUnescape(r.URL.RawQuery)
	if err != nil || !isStorableText(query) || !isStorableText(r.URL.Path) {
		return newMalformedError("the URL has an invalid escape, invalid UTF-8 or a NUL character")
	}

	input := &openapi3filter.RequestValidationInput{Request: r, PathParams: map[string]string{}}
	for _, reference := range operation.Parameters {
		parameter := reference.Value
		if parameter.In == openapi3.ParameterInPath {
			input.PathParams[parameter.Name] = r.PathValue(parameter.Name)
		}
		if err := openapi3filter.ValidateParameter(r.Context(), input, parameter); err != nil {
			return newSchemaError(err, parameter.Name)
		}
	}
	return nil
}

func isStorableText(text string) bool {
	return utf8.ValidString(text) && !strings.ContainsRune(text, 0)
}

func readBody(w http.ResponseWriter, r *http.Request, maxBytes int64) ([]byte, error) {
	if r.ContentLength > maxBytes {
		return nil, newBodyTooLargeError(maxBytes)
	}
	body, err := io.ReadAll(http.MaxBytesReader(w, r.Body, maxBytes))
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return nil, newBodyTooLargeError(maxBytes)
	}
	if err != nil {
		return nil, newMalformedError("read body: %v", err)
	}
	return body, nil
}

// validateBody checks a JSON body against its schema. Other media types are left to their handlers.
func validateBody(content openapi3.Content, contentType string, body []byte) ([]byte, error) {
	mediaType, _, err := mime.ParseMediaType(contentType)
	if err != nil || content[mediaType] == nil {
		return nil, newMalformedError("Content-Type=%q is not accepted by this operation", contentType)
	}
	if mediaType != "application/json" {
		return body, nil
	}
	if textinput.JSONContainsNUL(body) {
		return nil, newMalformedError("body has a string with a NUL character")
	}

	var value any
	if err := json.Unmarshal(body, &value); err != nil {
		return nil, newMalformedError("body is not JSON: %v", err)
	}
	schema := content[mediaType].Schema.Value
	removeIgnoredProperties(schema, value)
	if err := schema.VisitJSON(value, openapi3.VisitAsRequest()); err != nil {
		return nil, newSchemaError(err)
	}
	// Decoding into a struct ignores the case of keys and merges duplicates, so "NAME" could replace
	// a validated "name". The handler gets only what the schema has checked.
	return json.Marshal(value)
}

// removeIgnoredProperties removes the properties that schema does not declare, and those that are
// null without being nullable, so that such a null equals an omitted property.
func removeIgnoredProperties(schema *openapi3.Schema, value any) {
	switch typed := value.(type) {
	case map[string]any:
		for name, propertyValue := range typed {
			property := findProperty(schema, name)
			if property == nil || (propertyValue == nil && !property.Nullable) {
				delete(typed, name)
			} else {
				removeIgnoredProperties(property, propertyValue)
			}
		}
	case []any:
		for _, part := range schema.AllOf {
			removeIgnoredProperties(part.Value, typed)
		}
		if schema.Items != nil {
			for _, item := range typed {
				removeIgnoredProperties(schema.Items.Value, item)
			}
		}
	}
}

func findProperty(schema *openapi3.Schema, name string) *openapi3.Schema {
	if property, ok := schema.Properties[name]; ok {
		return property.Value
	}
	for _, part := range schema.AllOf {
		if property := findProperty(part.Value, name); property != nil {
			return property
		}
	}
	return nil
}
