package httpapi_test

import (
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"

	"lintel/internal/httpapi"
	"lintel/internal/identity"
	"lintel/internal/servertest"
)

// omitted is the value of an input that is left out of the request.
type omitted struct{}

// sampler builds requests that refer to real records, so that they get past the first lookup.
type sampler struct {
	valuesByName  map[string]any
	idsByResource map[string]uuid.UUID
}

// sampleRequest is a request that matches its operation's schemas, except for one replaced input.
type sampleRequest struct {
	sampler
	operation     httpapi.Operation
	mediaType     string
	replacedPath  string
	replacedValue any
}

func newSampler(org *servertest.Organization) sampler {
	employee := org.AddUser(identity.RoleEmployee)
	return sampler{
		valuesByName: map[string]any{
			"siteId": org.Site.ID, "siteIds[]": org.Site.ID, "gateId": org.Gate.ID, "nfcTagId": *org.Gate.NfcTagID,
			"userId": employee.ID, "userIds[]": employee.ID, "hostId": employee.ID, "linkedUserId": employee.ID,
			"reportingHeadId": org.Admin.ID, "cursor": omitted{}, "linkedVisitorId": omitted{},
		},
		idsByResource: map[string]uuid.UUID{
			"sites": org.Site.ID, "gates": org.Gate.ID, "users": org.AddUser(identity.RoleEmployee).ID,
		},
	}
}

func (s sampler) buildRequest(operation httpapi.Operation) sampleRequest {
	request := sampleRequest{sampler: s, operation: operation}
	if body := operation.Route.Operation.RequestBody; body != nil {
		for mediaType := range body.Value.Content {
			request.mediaType = mediaType
		}
	}
	return request
}

func (r sampleRequest) withValue(path string, value any) sampleRequest {
	r.replacedPath, r.replacedValue = path, value
	return r
}

func (r sampleRequest) sendAs(client *servertest.Client) *servertest.Response {
	var body any
	if bodySchema := getJSONBodySchema(r.operation); bodySchema != nil {
		body = r.buildValue("body", bodySchema)
	}
	if body == (omitted{}) {
		body = nil
	}
	target, header := r.buildParameters()
	return client.WithHeader(header).SendJSON(r.operation.Route.Method, target, body)
}

func (r sampleRequest) sendBody(client *servertest.Client, contentType string, body []byte) *servertest.Response {
	target, header := r.buildParameters()
	return client.WithHeader(header).SendBytes(r.operation.Route.Method, target, contentType, body)
}

func (r sampleRequest) buildParameters() (target string, _ http.Header) {
	path, query, header := r.operation.Route.Path, url.Values{}, http.Header{}
	for _, reference := range r.operation.Parameters {
		parameter := reference.Value
		texts := formatParameter(r.buildValue(parameter.Name, parameter.Schema))
		switch parameter.In {
		case openapi3.ParameterInPath:
			path = strings.Replace(path, "{"+parameter.Name+"}", url.PathEscape(strings.Join(texts, ",")), 1)
		case openapi3.ParameterInHeader:
			header[parameter.Name] = texts
		default:
			query[parameter.Name] = texts
		}
	}
	return path + "?" + query.Encode(), header
}

func formatParameter(value any) []string {
	switch typed := value.(type) {
	case omitted, nil:
		return nil
	case []any:
		var texts []string
		for _, item := range typed {
			texts = append(texts, formatParameter(item)...)
		}
		return texts
	default:
		return []string{fmt.Sprint(value)}
	}
}

func (r sampleRequest) buildValue(path string, reference *openapi3.SchemaRef) any {
	if path == r.replacedPath {
		return r.replacedValue
	}
	if value, ok := r.valuesByName[path[strings.LastIndex(path, ".")+1:]]; ok {
		return value
	}
	if id, ok := r.idsByResource[strings.Split(r.operation.Route.Path, "/")[1]]; ok && path == "id" {
		return id
	}

	schema := mergeAllOf(reference)
	switch {
	case schema.Type.Is("array"):
		return []any{r.buildValue(path+"[]", schema.Items)}
	case schema.Type.Is("object"):
		object := map[string]any{}
		for name, property := range schema.Properties {
			if value := r.buildValue(path+"."+name, property); value != (omitted{}) {
				object[name] = value
			}
		}
		return object
	default:
		return buildScalar(schema)
	}
}

func buildScalar(schema *openapi3.Schema) any {
	switch {
	case schema.Example != nil:
		return schema.Example
	case len(schema.Enum) > 0:
		return schema.Enum[0]
	case schema.Format == "uuid":
		return uuid.New()
	case schema.Format == "date":
		return servertest.StartTime.Format(time.DateOnly)
	case schema.Format == "date-time":
		return servertest.StartTime.Format(time.RFC3339)
	case schema.Min != nil && schema.Max != nil:
		return min(max(1, *schema.Min), *schema.Max)
	case schema.Type.Is("boolean"):
		return false
	default:
		// Random text keeps unique names from colliding.
		return uuid.NewString()[:8]
	}
}
