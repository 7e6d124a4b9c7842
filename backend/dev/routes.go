package main

import (
	"encoding/json"
	"net/http"

	"lintel/internal/application"
	"lintel/internal/organization"
	"lintel/internal/problem"
	"lintel/internal/textinput"
)

type jsonObject = map[string]any

// devRoutes serves /dev/*. It has no authentication, so it listens only on loopback.
type devRoutes struct {
	app    *application.Application
	inbox  *mailbox
	logins []login
}

func newDevHandler(app *application.Application, inbox *mailbox, logins []login) http.Handler {
	routes := devRoutes{app: app, inbox: inbox, logins: logins}
	mux := http.NewServeMux()
	mux.Handle("GET /dev/logins", serveJSON(routes.listLogins))
	mux.Handle("POST /dev/sessions", serveJSON(routes.createSession))
	mux.Handle("GET /dev/mail", serveJSON(routes.listMail))
	mux.Handle("GET /dev/gates", serveJSON(routes.listGates))
	mux.Handle("POST /dev/organizations", serveJSON(routes.createOrganization))
	mux.Handle("POST /dev/jobs", serveJSON(routes.runJobs))
	return mux
}

func serveJSON(handle func(r *http.Request) (jsonObject, error)) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		body, err := handle(r)
		if err != nil {
			status := http.StatusInternalServerError
			if _, isProblem := problem.From(err); isProblem {
				status = http.StatusBadRequest
			}
			http.Error(w, err.Error(), status)
			return
		}
		w.Header().Set("Content-Type", "application/json")
		_ = json.NewEncoder(w).Encode(body) // It fails only when the client has disconnected.
	})
}

func decodeBody(r *http.Request, body any) error {
	if err := json.NewDecoder(r.Body).Decode(body); err != nil {
		return problem.New(problem.Malformed, "malformedRequest", "", "body is not the expected JSON: %v", err)
	}
	return nil
}

func (d devRoutes) listLogins(*http.Request) (jsonObject, error) {
	return jsonObject{"items": d.logins}, nil
}

func (d devRoutes) createSession(r *http.Request) (jsonObject, error) {
	var body struct{ Email string }
	if err := decodeBody(r, &body); err != nil {
		return nil, err
	}
	email, err := textinput.NormalizeEmail(body.Email)
	if err != nil {
		return nil, err
	}
	session, err := d.app.Auth.StartSession(r.Context(), email)
	return jsonObject{"token": session.Token}, err
}

func (d devRoutes) listMail(r *http.Request) (jsonObject, error) {
	if err := d.app.Outbox.DeliverDue(r.Context()); err != nil {
		return nil, err
	}
	return jsonObject{"items": d.inbox.listMessages(r.URL.Query().Get("to"))}, nil
}

func (d devRoutes) createOrganization(r *http.Request) (jsonObject, error) {
	var input organization.CreateInput
	if err := decodeBody(r, &input); err != nil {
		return nil, err
	}
	created, err := organization.Create(r.Context(), d.app.DB, input)
	return jsonObject{"id": created.ID}, err
}

func (d devRoutes) runJobs(r *http.Request) (jsonObject, error) {
	return jsonObject{}, d.app.Jobs.RunOnce(r.Context())
}
