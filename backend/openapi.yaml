openapi: 3.0.3
info:
  title: Lintel API
  version: 1.0.0
  description: |
    Workplace access, attendance, leave, visitors and vehicles.

    Dates are `YYYY-MM-DD` and wall-clock times `HH:MM`, both in the organization's time zone.
    Instants are RFC 3339. Every create carries a client-generated UUID `id`: its creator's retry
    returns the stored record, and anyone else gets 409.

    | Operation field | Meaning |
    | --- | --- |
    | `x-roles` | The caller needs one of these roles. |
    | `security: []` | No session is needed. An operation with neither field is denied. |
    | `x-max-body-bytes` | Replaces the default request body limit of 65,536 bytes. |
security:
  - bearerAuth: []

paths:
  /activity:
    get:
      operationId: listActivity
      tags: [activity]
      summary: List punches, visitor movements, vehicle logs and denials, newest first
      description: >-
        Everyone reads their own punches, denials and visits. A supervisor also reads those of their
        direct reports and the team's vehicles, a guard the visitors, vehicles and denials at their
        sites, and an admin everything.
      x-roles: [employee, supervisor, guard, admin]
      parameters:
        - { name: kind, in: query, schema: { $ref: '#/components/schemas/ActivityKind' } }
        - { name: siteId, in: query, schema: { type: string, format: uuid } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: One page of the feed.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ActivityPage' }
        default: { $ref: '#/components/responses/Problem' }

  /approvals:
    get:
      operationId: listApprovals
      tags: [approvals]
      summary: List the requests that wait for the caller, or that they decided, newest first
      x-roles: [supervisor, admin]
      parameters:
        - name: kind
          in: query
          description: Every kind by default.
          schema: { $ref: '#/components/schemas/ApprovalKind' }
        - name: view
          in: query
          description: pending by default.
          schema: { $ref: '#/components/schemas/ApprovalView' }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/ClockFormatHeader'
      responses:
        '200':
          description: A page of requests.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ApprovalPage' }
        default: { $ref: '#/components/responses/Problem' }
  /approvals/counts:
    get:
      operationId: getApprovalCounts
      tags: [approvals]
      summary: Count the requests of each kind that wait for the caller
      x-roles: [supervisor, admin]
      responses:
        '200':
          description: The counts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ApprovalCounts' }
        default: { $ref: '#/components/responses/Problem' }
  /approvals/decisions:
    post:
      operationId: decideApprovals
      tags: [approvals]
      summary: Make the same decision on several requests, each on its own
      x-roles: [supervisor, admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BulkDecision' }
      responses:
        '200':
          description: One result per ID, in the order of ids.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DecisionResultList' }
        default: { $ref: '#/components/responses/Problem' }
  /approvals/{id}/decision:
    post:
      operationId: decideApproval
      tags: [approvals]
      summary: Approve or reject a request
      description: The first decision wins. A later one gets 409, unless it is that approver's retry.
      x-roles: [supervisor, admin]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/ClockFormatHeader'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ApprovalDecision' }
      responses:
        '200':
          description: The decided request.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ApprovalItem' }
        default: { $ref: '#/components/responses/Problem' }

  /attendance/corrections:
    post:
      operationId: createCorrection
      tags: [attendance]
      summary: Request a correction, or correct a team member's day at once
      x-roles: [employee, supervisor, guard, admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CorrectionInput' }
      responses:
        '201':
          description: The request.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AttendanceRequest' }
        default: { $ref: '#/components/responses/Problem' }
  /attendance/marks:
    post:
      operationId: createMark
      tags: [attendance]
      summary: Mark a team member present
      x-roles: [supervisor, admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MarkInput' }
      responses:
        '201':
          description: The mark, which applies at once.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AttendanceRequest' }
        default: { $ref: '#/components/responses/Problem' }
  /attendance/marks/bulk:
    post:
      operationId: createMarks
      tags: [attendance]
      summary: Mark several team members present
      x-roles: [supervisor, admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BulkMarkInput' }
      responses:
        '200':
          description: One result per mark, in request order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BulkMarkResult' }
        default: { $ref: '#/components/responses/Problem' }
  /attendance/requests:
    get:
      operationId: listAttendanceRequests
      tags: [attendance]
      summary: List a person's corrections, marks and reviews, newest first
      x-roles: [employee, supervisor, guard, admin]
      parameters:
        - { $ref: '#/components/parameters/AttendanceUserId' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: One page of requests.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AttendanceRequestList' }
        default: { $ref: '#/components/responses/Problem' }
  /attendance/requests/{id}/withdraw:
    post:
      operationId: withdrawAttendanceRequest
      tags: [attendance]
      summary: Withdraw one's pending correction, or a supervisor's mark or correction
      x-roles: [employee, supervisor, guard, admin]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: The request, now cancelled.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AttendanceRequest' }
        default: { $ref: '#/components/responses/Problem' }

  /attendance:
    get:
      operationId: listAttendanceDays
      tags: [attendance]
      summary: List a person's days, newest first, with totals
      description: >-
        The range is at most 366 dates and is never paged. It defaults to the current month. A date
        with no work, leave or absence has no item.
      x-roles: [employee, supervisor, guard, admin]
      parameters:
        - { $ref: '#/components/parameters/AttendanceUserId' }
        - { name: from, in: query, schema: { type: string, format: date } }
        - { name: to, in: query, schema: { type: string, format: date } }
      responses:
        '200':
          description: The days.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AttendanceDayList' }
        default: { $ref: '#/components/responses/Problem' }
  /attendance/days/{date}:
    get:
      operationId: getAttendanceTimeline
      tags: [attendance]
      summary: Get one work date's events and requests
      x-roles: [employee, supervisor, guard, admin]
      parameters:
        - { name: date, in: path, required: true, schema: { type: string, format: date } }
        - { $ref: '#/components/parameters/AttendanceUserId' }
      responses:
        '200':
          description: The timeline.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AttendanceTimeline' }
        default: { $ref: '#/components/responses/Problem' }
  /attendance/team:
    get:
      operationId: listTeamAttendance
      tags: [attendance]
      summary: List everyone's status on a date, by name
      description: A supervisor gets their active direct reports, an admin every active person.
      x-roles: [supervisor, admin]
      parameters:
        - name: date
          in: query
          description: Defaults to today.
          schema: { type: string, format: date }
        - { name: status, in: query, schema: { $ref: '#/components/schemas/TeamFilter' } }
        - name: siteId
          in: query
          description: Keeps people by their site on the date, or else that of their latest punch in.
          schema: { type: string, format: uuid }
        - { $ref: '#/components/parameters/Search' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: One page of people.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TeamAttendanceList' }
        default: { $ref: '#/components/responses/Problem' }

  /audit-entries:
    get:
      operationId: listAuditEntries
      tags: [audit]
      summary: List the audit log, newest first
      x-roles: [admin]
      parameters:
        - name: category
          in: query
          schema: { $ref: '#/components/schemas/AuditCategory' }
        - name: actorId
          in: query
          schema: { type: string, format: uuid }
        - name: subjectId
          in: query
          description: The affected person, site, gate, card or request.
          schema: { type: string, format: uuid }
        - name: from
          in: query
          schema: { type: string, format: date }
        - name: to
          in: query
          description: The last date to include.
          schema: { type: string, format: date }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/ClockFormatHeader'
      responses:
        '200':
          description: A page of entries.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuditEntryPage' }
        default: { $ref: '#/components/responses/Problem' }

  /auth/code:
    post:
      operationId: requestSignInCode
      tags: [auth]
      summary: Email a six-digit sign-in code
      description: >-
        Error codes: invalidEmail (422), tooManyCodes (429), mailUnavailable (503).
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInCodeRequest' }
      responses:
        '204':
          description: The code was sent, whether or not the address is known.
        default: { $ref: '#/components/responses/Problem' }

  /auth/verify:
    post:
      operationId: verifySignInCode
      tags: [auth]
      summary: Exchange a sign-in code for a session
      description: >-
        Error codes: wrongCode (422), codeExpired (422), noOrganization (403).
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInRequest' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Problem' }

  /auth/renew:
    post:
      operationId: renewSession
      tags: [auth]
      summary: Extend the session to 90 days from now
      x-roles: [employee, supervisor, guard, admin]
      responses:
        '200':
          description: A new token for the same session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Problem' }

  /auth/sign-out:
    post:
      operationId: signOut
      tags: [auth]
      summary: End the session
      x-roles: [employee, supervisor, guard, admin]
      responses:
        '204':
          description: Every token of the session is revoked.
        default: { $ref: '#/components/responses/Problem' }

  /cards/scan:
    post:
      operationId: scanCard
      tags: [cards]
      summary: Verify a card at a gate, and record the holder's punch
      description: >-
        A retry with the same `id` repeats the stored verdict. 409 `directionRequired` stores
        nothing and does not use up the code, so the call can be repeated with a `direction`.
      x-roles: [guard, admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CardScanRequest' }
      responses:
        '200':
          description: Access is granted.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CardVerdict' }
        '422':
          description: Access is denied, and the scan is logged.
          content:
            application/problem+json:
              schema: { $ref: '#/components/schemas/CardDenial' }
        default: { $ref: '#/components/responses/Problem' }

  /cards/{id}/scans:
    get:
      operationId: listCardScans
      tags: [activity]
      summary: List a card's uses and denials, newest first
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of scans
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CardScanPage' }
        default: { $ref: '#/components/responses/Problem' }

  /me/card:
    get:
      operationId: getMyCard
      tags: [cards]
      summary: Get the caller's current card, or else the latest one
      description: Answers 404 `cardNotFound` when the caller has never had a card.
      x-roles: [employee, supervisor, guard, admin]
      responses:
        '200':
          description: The card
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MyCard' }
        default: { $ref: '#/components/responses/Problem' }

  /cards:
    get:
      operationId: listCards
      tags: [cards]
      summary: List cards by holder name
      description: The search matches a holder's name or part of a card number.
      x-roles: [admin]
      parameters:
        - { name: status, in: query, schema: { $ref: '#/components/schemas/CardStatus' } }
        - { name: userId, in: query, schema: { type: string, format: uuid } }
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of cards
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CardPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: issueCard
      tags: [cards]
      summary: Issue a card, replacing the user's active one
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [id, userId]
              properties:
                id: { type: string, format: uuid }
                userId: { type: string, format: uuid }
                expiryDate: { $ref: '#/components/schemas/CardExpiryDate' }
                expiresAt:
                  description: An exact expiry, at most 10 years ahead. It overrides `expiryDate`.
                  type: string
                  format: date-time
      responses:
        '201':
          description: The card
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Card' }
        default: { $ref: '#/components/responses/Problem' }

  /cards/counts:
    get:
      operationId: getCardCounts
      tags: [cards]
      summary: Count cards by status, and the active users without a card
      x-roles: [admin]
      responses:
        '200':
          description: The counts
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CardCounts' }
        default: { $ref: '#/components/responses/Problem' }

  /cards/missing:
    get:
      operationId: listUsersWithoutCard
      tags: [cards]
      summary: List the active users who have no active card, by name
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of users
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UserWithoutCardPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: issueMissingCards
      tags: [cards]
      summary: Issue a card to every active user who has no active card
      description: Needs no `id`, because a retry finds nobody without a card.
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                expiryDate: { $ref: '#/components/schemas/CardExpiryDate' }
      responses:
        '200':
          description: The number of cards issued
          content:
            application/json:
              schema:
                type: object
                required: [issuedCount]
                properties:
                  issuedCount: { type: integer, minimum: 0, maximum: 10000000 }
        default: { $ref: '#/components/responses/Problem' }

  /cards/{id}:
    get:
      operationId: getCard
      tags: [cards]
      summary: Get a card
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The card
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Card' }
        default: { $ref: '#/components/responses/Problem' }

  /cards/{id}/revoke:
    post:
      operationId: revokeCard
      tags: [cards]
      summary: Revoke a card
      description: >-
        Repeating a revocation with the same reason returns the card. Any other call for a card
        that is no longer active answers 409 `cardNotActive`.
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [reason]
              properties:
                reason: { $ref: '#/components/schemas/CardRevocationReason' }
      responses:
        '200':
          description: The revoked card
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Card' }
        default: { $ref: '#/components/responses/Problem' }

  /dashboard:
    get:
      operationId: getDashboard
      tags: [dashboard]
      summary: Get everything that Home shows for the caller's roles
      x-roles: [employee, supervisor, guard, admin]
      parameters:
        - name: siteId
          in: query
          description: Narrows everything except `personal`, approvals and notifications.
          schema: { type: string, format: uuid }
      responses:
        '200':
          description: The dashboard.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Dashboard' }
        default: { $ref: '#/components/responses/Problem' }

  /gates:
    get:
      operationId: listGates
      tags: [gates]
      summary: List the gates that are not archived, with their proofs
      x-roles: [admin]
      parameters:
        - name: siteId
          in: query
          schema: { type: string, format: uuid }
      responses:
        '200':
          description: Every gate by site, oldest first. A site has at most 100.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GateList' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createGate
      tags: [gates]
      summary: Add a gate
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GateCreate' }
      responses:
        '201':
          description: The gate.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Gate' }
        default: { $ref: '#/components/responses/Problem' }

  /gates/{id}:
    get:
      operationId: getGate
      tags: [gates]
      summary: Get a gate
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The gate.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Gate' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateGate
      tags: [gates]
      summary: Change a gate's name, tag or beacon
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GateUpdate' }
      responses:
        '200':
          description: The gate.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Gate' }
        default: { $ref: '#/components/responses/Problem' }

  /gates/{id}/rotate-secret:
    post:
      operationId: rotateGateSecret
      tags: [gates]
      summary: Replace the QR secret, which invalidates printed posters
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The gate with its new qrPayload.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Gate' }
        default: { $ref: '#/components/responses/Problem' }

  /gates/{id}/archive:
    post:
      operationId: archiveGate
      tags: [gates]
      summary: Archive a gate, keeping its history
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The gate.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Gate' }
        default: { $ref: '#/components/responses/Problem' }

  /gates/{id}/poster-link:
    post:
      operationId: createGatePosterLink
      tags: [gates]
      summary: Get a link to the printable QR poster
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The link.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignedLink' }
        default: { $ref: '#/components/responses/Problem' }

  /posters/{token}:
    get:
      operationId: getGatePoster
      tags: [gates]
      summary: Show the printable QR poster
      security: []
      parameters:
        - $ref: '#/components/parameters/LinkToken'
      responses:
        '200':
          description: The poster.
          content:
            text/html:
              schema: { type: string }
        default: { $ref: '#/components/responses/Problem' }

  /healthz:
    get:
      operationId: checkHealth
      tags: [health]
      summary: Check that the process serves requests
      security: []
      responses:
        '200':
          description: The process is alive.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Problem' }

  /readyz:
    get:
      operationId: checkReadiness
      tags: [health]
      summary: Check that the server can reach its database
      security: []
      responses:
        '200':
          description: The server is ready for traffic.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Problem' }

  /leave-types:
    get:
      operationId: listLeaveTypes
      tags: [leave]
      summary: List the leave types that are not archived
      x-roles: [employee, supervisor, guard, admin]
      responses:
        '200':
          description: Every type, largest allowance first. An organization has at most 50.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LeaveTypeList' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createLeaveType
      tags: [leave]
      summary: Add a leave type
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LeaveTypeCreate' }
      responses:
        '201':
          description: The type.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LeaveType' }
        default: { $ref: '#/components/responses/Problem' }

  /leave-types/defaults:
    post:
      operationId: addDefaultLeaveTypes
      tags: [leave]
      summary: Add Annual, Sick and Casual leave to an organization that has no leave type
      x-roles: [admin]
      responses:
        '200':
          description: Every type.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LeaveTypeList' }
        default: { $ref: '#/components/responses/Problem' }

  /leave-types/{id}:
    patch:
      operationId: updateLeaveType
      tags: [leave]
      summary: Change a leave type's name or yearly allowance
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LeaveTypeUpdate' }
      responses:
        '200':
          description: The type.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LeaveType' }
        default: { $ref: '#/components/responses/Problem' }

  /leave-types/{id}/archive:
    post:
      operationId: archiveLeaveType
      tags: [leave]
      summary: Archive a leave type, keeping its requests
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: The type is archived.
        default: { $ref: '#/components/responses/Problem' }

  /holidays:
    get:
      operationId: listHolidays
      tags: [leave]
      summary: List the organization's holidays in a year
      x-roles: [employee, supervisor, guard, admin]
      parameters:
        - $ref: '#/components/parameters/LeaveYear'
      responses:
        '200':
          description: The holidays by date.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HolidayList' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createHoliday
      tags: [leave]
      summary: Add a holiday
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Holiday' }
      responses:
        '201':
          description: The holiday.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Holiday' }
        default: { $ref: '#/components/responses/Problem' }

  /holidays/{id}:
    delete:
      operationId: deleteHoliday
      tags: [leave]
      summary: Remove a holiday
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: The organization has no holiday with this ID any more.
        default: { $ref: '#/components/responses/Problem' }

  /leave:
    get:
      operationId: listLeaveRequests
      tags: [leave]
      summary: List a person's leave requests, latest start date first
      x-roles: [employee, supervisor, guard, admin]
      parameters:
        - $ref: '#/components/parameters/LeaveUserId'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of requests.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LeaveRequestPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createLeaveRequest
      tags: [leave]
      summary: Apply for leave
      x-roles: [employee, supervisor, guard, admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LeaveRequestCreate' }
      responses:
        '201':
          description: The request.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LeaveRequest' }
        default: { $ref: '#/components/responses/Problem' }

  /leave/preview:
    get:
      operationId: previewLeaveRequest
      tags: [leave]
      summary: Compute what a request would cost the caller, without storing it
      x-roles: [employee, supervisor, guard, admin]
      parameters:
        - { name: typeId, in: query, required: true, schema: { type: string, format: uuid } }
        - { name: startDate, in: query, required: true, schema: { type: string, format: date } }
        - { name: endDate, in: query, required: true, schema: { type: string, format: date } }
        - { name: half, in: query, schema: { $ref: '#/components/schemas/DayHalf' } }
      responses:
        '200':
          description: The cost, and the problem that applying would meet.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LeavePreview' }
        default: { $ref: '#/components/responses/Problem' }

  /leave/balances:
    get:
      operationId: listLeaveBalances
      tags: [leave]
      summary: List a person's balance of each leave type in a year
      x-roles: [employee, supervisor, guard, admin]
      parameters:
        - $ref: '#/components/parameters/LeaveUserId'
        - $ref: '#/components/parameters/LeaveYear'
      responses:
        '200':
          description: The balances. An archived type appears only in a year in which it was used.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LeaveBalanceList' }
        default: { $ref: '#/components/responses/Problem' }

  /leave/adjustments:
    get:
      operationId: listLeaveAdjustments
      tags: [leave]
      summary: List the adjustments of a person's balances, newest first
      x-roles: [employee, supervisor, guard, admin]
      parameters:
        - $ref: '#/components/parameters/LeaveUserId'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of adjustments.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LeaveAdjustmentPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createLeaveAdjustment
      tags: [leave]
      summary: Add days to a person's balance, or remove days from it
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LeaveAdjustmentCreate' }
      responses:
        '201':
          description: The adjustment.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LeaveAdjustment' }
        default: { $ref: '#/components/responses/Problem' }

  /leave/{id}:
    get:
      operationId: getLeaveRequest
      tags: [leave]
      summary: Get a leave request
      x-roles: [employee, supervisor, guard, admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The request.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LeaveRequest' }
        default: { $ref: '#/components/responses/Problem' }

  /leave/{id}/cancel:
    post:
      operationId: cancelLeaveRequest
      tags: [leave]
      summary: Cancel one's own pending request or, as an admin, any pending or approved request
      x-roles: [employee, supervisor, guard, admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: false
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LeaveCancellation' }
      responses:
        '200':
          description: The cancelled request.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LeaveRequest' }
        default: { $ref: '#/components/responses/Problem' }

  /notifications:
    get:
      operationId: listNotifications
      tags: [notifications]
      summary: List the caller's notifications, newest first
      x-roles: [employee, supervisor, guard, admin]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/ClockFormatHeader'
      responses:
        '200':
          description: A page of notifications.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationPage' }
        default: { $ref: '#/components/responses/Problem' }
  /notifications/read:
    post:
      operationId: markAllNotificationsRead
      tags: [notifications]
      summary: Mark all of the caller's notifications as read
      x-roles: [employee, supervisor, guard, admin]
      responses:
        '204':
          description: No notification is unread.
        default: { $ref: '#/components/responses/Problem' }
  /notifications/{id}/read:
    post:
      operationId: markNotificationRead
      tags: [notifications]
      summary: Mark a notification as read
      x-roles: [employee, supervisor, guard, admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: The notification is read.
        default: { $ref: '#/components/responses/Problem' }
  /me/push-token:
    put:
      operationId: registerPushToken
      tags: [notifications]
      summary: Send the caller's pushes to this device until the session ends
      x-roles: [employee, supervisor, guard, admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushToken' }
      responses:
        '204':
          description: The token is stored.
        default: { $ref: '#/components/responses/Problem' }

  /me:
    get:
      operationId: getMe
      tags: [me]
      summary: Get the caller and their organization
      x-roles: [employee, supervisor, guard, admin]
      responses:
        '200':
          description: The caller.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Me' }
        default: { $ref: '#/components/responses/Problem' }

  /organization:
    patch:
      operationId: updateOrganization
      tags: [organization]
      summary: Change the organization's name or policy
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OrganizationUpdate' }
      responses:
        '200':
          description: The caller with the changed organization.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Me' }
        default: { $ref: '#/components/responses/Problem' }

  /organization/summary:
    get:
      operationId: getOrganizationSummary
      tags: [organization]
      summary: Get the counts behind the set-up guide and the admin menu
      x-roles: [admin]
      responses:
        '200':
          description: Counts of what is active.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OrganizationSummary' }
        default: { $ref: '#/components/responses/Problem' }

  /punch:
    post:
      operationId: createPunch
      tags: [attendance]
      summary: Punch in or out at a gate, at the server's time
      description: >-
        Refusals: 422 `unknownGate`, `missingGateProof`, `weakBeaconSignal`, `locationRequired`,
        `mockedLocation` or `outsideGeofence`, and 409 `directionRequired`.
      x-roles: [employee, supervisor, guard, admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PunchInput' }
      responses:
        '200':
          description: The punch is stored.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PunchResult' }
        default: { $ref: '#/components/responses/Problem' }
  /punch/sync:
    post:
      operationId: syncPunches
      tags: [attendance]
      summary: Submit up to 200 queued punches, at their device times
      x-max-body-bytes: 524288
      x-roles: [employee, supervisor, guard, admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PunchSyncInput' }
      responses:
        '200':
          description: One verdict per punch, in request order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PunchSyncResult' }
        default: { $ref: '#/components/responses/Problem' }
  /punch/status:
    get:
      operationId: getPunchStatus
      tags: [attendance]
      summary: Get the caller's punch state and the sites that the phone caches for offline use
      x-roles: [employee, supervisor, guard, admin]
      responses:
        '200':
          description: The state and the sites.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PunchOverview' }
        default: { $ref: '#/components/responses/Problem' }

  /sites:
    get:
      operationId: listSites
      tags: [sites]
      summary: List the sites that are not archived, with the names of their gates
      x-roles: [employee, supervisor, guard, admin]
      responses:
        '200':
          description: Every site by name. An organization has at most 500.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SiteList' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createSite
      tags: [sites]
      summary: Add a site
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SiteCreate' }
      responses:
        '201':
          description: The site.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Site' }
        default: { $ref: '#/components/responses/Problem' }

  /sites/{id}:
    get:
      operationId: getSite
      tags: [sites]
      summary: Get a site
      x-roles: [employee, supervisor, guard, admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The site.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Site' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateSite
      tags: [sites]
      summary: Change a site's name or geofence
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SiteUpdate' }
      responses:
        '200':
          description: The site.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Site' }
        default: { $ref: '#/components/responses/Problem' }

  /sites/{id}/archive:
    post:
      operationId: archiveSite
      tags: [sites]
      summary: Archive a site and its gates, keeping their history
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The site.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Site' }
        default: { $ref: '#/components/responses/Problem' }

  /timesheets:
    get:
      operationId: listTimesheets
      tags: [timesheets]
      summary: List each person's totals for a period of up to a year, by name
      description: >-
        Admins get everyone, and supervisors their direct reports. People who have left are included
        unless they left before the period.
      x-roles: [supervisor, admin]
      parameters:
        - $ref: '#/components/parameters/TimesheetFrom'
        - $ref: '#/components/parameters/TimesheetTo'
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of people
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TimesheetPage' }
        default: { $ref: '#/components/responses/Problem' }

  /timesheets/summary:
    get:
      operationId: getTimesheetSummary
      tags: [timesheets]
      summary: Sum the timesheets of a period
      x-roles: [supervisor, admin]
      parameters:
        - $ref: '#/components/parameters/TimesheetFrom'
        - $ref: '#/components/parameters/TimesheetTo'
      responses:
        '200':
          description: The sums
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TimesheetSummary' }
        default: { $ref: '#/components/responses/Problem' }

  /timesheets/export-link:
    post:
      operationId: createTimesheetExportLink
      tags: [timesheets]
      summary: Create a link that downloads the timesheets of a period as CSV
      x-roles: [supervisor, admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TimesheetExport' }
      responses:
        '200':
          description: The link
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignedLink' }
        default: { $ref: '#/components/responses/Problem' }

  /timesheets/exports/{token}:
    get:
      operationId: getTimesheetExport
      tags: [timesheets]
      summary: Download the CSV file of an export link
      security: []
      parameters:
        - $ref: '#/components/parameters/LinkToken'
      responses:
        '200':
          description: RFC 4180 CSV in UTF-8, with a byte order mark
          content:
            text/csv:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }

  /users/import:
    post:
      operationId: importUsers
      tags: [users]
      summary: Invite up to 10,000 people from spreadsheet rows
      description: >-
        Adds the `new` rows and queues their invitations. People who already exist are not
        changed, and faulty rows are skipped, so the same text can be sent again.
      x-roles: [admin]
      x-max-body-bytes: 8388608
      parameters:
        - name: dryRun
          in: query
          description: Returns the same report and saves nothing.
          schema: { type: boolean }
      requestBody:
        required: true
        content:
          text/csv:
            schema: { type: string, maxLength: 8388608 }
      responses:
        '200':
          description: The result of every row
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UserImportReport' }
        default: { $ref: '#/components/responses/Problem' }

  /users:
    get:
      operationId: listUsers
      tags: [users]
      summary: List people by name, or search their names and emails
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Search'
        - name: roles
          in: query
          description: Only people with one of these roles.
          schema: { $ref: '#/components/schemas/Roles' }
        - name: status
          in: query
          description: Without it, everyone who is not deactivated.
          schema: { $ref: '#/components/schemas/UserStatus' }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of people.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UserPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createUser
      tags: [users]
      summary: Add a person and email them an invite
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserCreate' }
      responses:
        '201':
          description: The person.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Problem' }

  /users/{id}:
    get:
      operationId: getUser
      tags: [users]
      summary: Get oneself, a direct report or, as an admin, anyone
      x-roles: [employee, supervisor, guard, admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The person.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateUser
      tags: [users]
      summary: Edit, deactivate or reactivate a person
      description: >-
        Deactivation ends the person's sessions, revokes their card, and cancels their pending
        requests and future visits. A new email gets an invite, and has the effect of signOutUser
        unless it is the caller's own.
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserUpdate' }
      responses:
        '200':
          description: The person.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Problem' }

  /users/{id}/invite:
    post:
      operationId: resendInvite
      tags: [users]
      summary: Email the invite again
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The person.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Problem' }

  /users/{id}/sign-out:
    post:
      operationId: signOutUser
      tags: [users]
      summary: Sign a person out everywhere
      description: Ends all of the person's sessions, and gives their active card a new secret.
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The person.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Problem' }

  /directory:
    get:
      operationId: listDirectory
      tags: [users]
      summary: List or search the names of active people, to pick a host
      x-roles: [employee, supervisor, guard, admin]
      parameters:
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of names.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DirectoryPage' }
        default: { $ref: '#/components/responses/Problem' }

  /vehicles:
    get:
      operationId: listVehicleLogs
      tags: [vehicles]
      summary: List vehicle logs, newest first
      description: |
        Admins read every log, guards those of their sites, and supervisors those of vehicles that
        came for them or for a direct report.
      x-roles: [supervisor, guard, admin]
      parameters:
        - name: view
          in: query
          description: history by default.
          schema: { $ref: '#/components/schemas/VehicleView' }
        - name: siteId
          in: query
          schema: { type: string, format: uuid }
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of logs whose plate or driver matches search.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VehicleLogPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: logVehicle
      tags: [vehicles]
      summary: Log a vehicle's entry or exit
      description: |
        The entry of a plate that is not in the register waits for approval. A new log cancels the
        plate's pending entry.
      x-roles: [guard, admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VehicleLogCreate' }
      responses:
        '201':
          description: The log.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VehicleLog' }
        default: { $ref: '#/components/responses/Problem' }
  /vehicles/counts:
    get:
      operationId: getVehicleCounts
      tags: [vehicles]
      summary: Count the logs of the inside and pending views
      x-roles: [supervisor, guard, admin]
      parameters:
        - name: siteId
          in: query
          schema: { type: string, format: uuid }
      responses:
        '200':
          description: The counts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VehicleCounts' }
        default: { $ref: '#/components/responses/Problem' }
  /vehicles/lookup:
    get:
      operationId: lookUpPlate
      tags: [vehicles]
      summary: Find a plate's register entry and latest log
      x-roles: [guard, admin]
      parameters:
        - name: plate
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Plate' }
      responses:
        '200':
          description: What is known about the plate.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PlateLookup' }
        default: { $ref: '#/components/responses/Problem' }
  /vehicles/{id}:
    get:
      operationId: getVehicleLog
      tags: [vehicles]
      summary: Get a vehicle log
      x-roles: [supervisor, guard, admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The log.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VehicleLog' }
        default: { $ref: '#/components/responses/Problem' }
  /registered-vehicles:
    get:
      operationId: listRegisteredVehicles
      tags: [vehicles]
      summary: List the register of known vehicles by plate
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of vehicles whose plate, driver or employee matches search.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RegisteredVehiclePage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createRegisteredVehicle
      tags: [vehicles]
      summary: Add a vehicle to the register
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RegisteredVehicleCreate' }
      responses:
        '201':
          description: The vehicle.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RegisteredVehicle' }
        default: { $ref: '#/components/responses/Problem' }
  /registered-vehicles/{id}:
    put:
      operationId: updateRegisteredVehicle
      tags: [vehicles]
      summary: Replace a registered vehicle's details
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VehicleDetails' }
      responses:
        '200':
          description: The vehicle.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RegisteredVehicle' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteRegisteredVehicle
      tags: [vehicles]
      summary: Remove a vehicle from the register, keeping its logs
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: The plate is unknown again.
        default: { $ref: '#/components/responses/Problem' }

  /visitors/scan:
    post:
      operationId: scanVisitorPass
      tags: [visitors]
      summary: Check a visitor in or out by their pass
      x-roles: [guard, admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VisitorScanInput' }
      responses:
        '200':
          description: The visit after the scan
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Visitor' }
        '422':
          description: The pass is denied
          content:
            application/problem+json:
              schema: { $ref: '#/components/schemas/VisitorScanProblem' }
        default: { $ref: '#/components/responses/Problem' }

  /visitors/{id}/events:
    post:
      operationId: createVisitorEvent
      tags: [visitors]
      summary: Check a visitor in or out without their pass
      description: The guards of the visit's site may do both. Its host may check the visitor out.
      x-roles: [employee, supervisor, guard, admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VisitorEventInput' }
      responses:
        '200':
          description: The visit
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Visitor' }
        default: { $ref: '#/components/responses/Problem' }

  /visitors:
    get:
      operationId: listVisitors
      tags: [visitors]
      summary: List the visits that the caller may read
      description: >-
        A visit is readable by its host, its creator, the host's reporting head, the guards of its
        site and the admins. `today` lists visitors inside first, then expected ones, then the rest.
        `search` matches the visitor's name, the company or the host's name.
      x-roles: [employee, supervisor, guard, admin]
      parameters:
        - { name: view, in: query, schema: { $ref: '#/components/schemas/VisitorView' } }
        - $ref: '#/components/parameters/Search'
        - { name: siteId, in: query, schema: { type: string, format: uuid } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of visits
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VisitorPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createVisitor
      tags: [visitors]
      summary: Register a visit
      x-roles: [employee, supervisor, guard, admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VisitorInput' }
      responses:
        '201':
          description: The visit
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Visitor' }
        default: { $ref: '#/components/responses/Problem' }

  /visitors/{id}:
    get:
      operationId: getVisitor
      tags: [visitors]
      summary: Get a visit
      x-roles: [employee, supervisor, guard, admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The visit
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Visitor' }
        default: { $ref: '#/components/responses/Problem' }

  /visitors/{id}/decision:
    post:
      operationId: decideVisitor
      tags: [visitors]
      summary: Approve or reject a visit as its host or approver
      x-roles: [employee, supervisor, guard, admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VisitorDecisionInput' }
      responses:
        '200':
          description: The visit
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Visitor' }
        default: { $ref: '#/components/responses/Problem' }

  /visitors/{id}/cancel:
    post:
      operationId: cancelVisitor
      tags: [visitors]
      summary: Cancel a visit, which ends its pass
      x-roles: [employee, supervisor, guard, admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The visit
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Visitor' }
        default: { $ref: '#/components/responses/Problem' }

  /visitor-photos/{id}:
    put:
      operationId: uploadVisitorPhoto
      tags: [visitor-photos]
      summary: Upload a photo for the photoId of a new visit
      description: A JPEG or PNG of up to 8 MB and 25 megapixels. The client generates `id`.
      x-roles: [employee, supervisor, guard, admin]
      x-max-body-bytes: 8454144
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [photo]
              properties:
                photo: { type: string, format: binary, maxLength: 8388608 }
      responses:
        '204': { description: The photo is stored }
        default: { $ref: '#/components/responses/Problem' }

  /visitors/{id}/photo:
    get:
      operationId: getVisitorPhoto
      tags: [visitor-photos]
      summary: Get a visit's photo
      x-roles: [employee, supervisor, guard, admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The photo, without metadata
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }

  /passes/{token}:
    get:
      operationId: getVisitorPassPage
      tags: [visitor-passes]
      summary: Show a visitor's pass as a web page
      security: []
      parameters:
        - { name: token, in: path, required: true, schema: { type: string, maxLength: 200 } }
      responses:
        '200':
          description: The pass
          content:
            text/html:
              schema: { type: string }
        '404':
          description: A page that says the pass is unknown, cancelled or over
          content:
            text/html:
              schema: { type: string }
        default: { $ref: '#/components/responses/Problem' }

components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT

  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }
    Cursor:
      name: cursor
      in: query
      description: The previous page's nextCursor.
      allowEmptyValue: true
      schema: { type: string, maxLength: 2048 }
    Limit:
      name: limit
      in: query
      description: The page size, 50 by default.
      schema: { type: integer, minimum: 1, maximum: 200 }
    ClockFormatHeader:
      name: Clock-Format
      in: header
      description: How times inside the response's summary or body text are written. 12h by default.
      schema: { $ref: '#/components/schemas/ClockFormat' }
    Search:
      name: search
      in: query
      description: Words to find, in any case.
      allowEmptyValue: true
      schema: { type: string, maxLength: 254 }
    LinkToken:
      name: token
      in: path
      required: true
      description: The last segment of a SignedLink's url.
      schema: { type: string, maxLength: 2048 }

    AttendanceUserId:
      name: userId
      in: query
      description: Defaults to the caller. A supervisor may name a direct report, an admin anyone.
      schema: { type: string, format: uuid }
    LeaveUserId:
      name: userId
      in: query
      description: The caller by default. A supervisor may name a direct report, an admin anyone.
      schema: { type: string, format: uuid }
    LeaveYear:
      name: year
      in: query
      description: The current year by default.
      schema: { type: integer, minimum: 2000, maximum: 2200 }

    TimesheetFrom:
      name: from
      in: query
      required: true
      schema: { type: string, format: date }
    TimesheetTo:
      name: to
      in: query
      required: true
      description: The last date of the period.
      schema: { type: string, format: date }

  responses:
    Problem:
      description: The request failed. Responses 429 and 503 carry Retry-After.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }

  schemas:
    ClockFormat:
      type: string
      enum: [12h, 24h]
    Problem:
      type: object
      description: An RFC 9457 problem document.
      required: [title, status, errorCode, detail, userMessage]
      properties:
        title: { type: string }
        status: { type: integer }
        errorCode: { type: string, description: A stable identifier for clients to switch on. }
        detail: { type: string, description: Technical text that names parameters and values. }
        userMessage: { type: string, description: The text that the app shows. }
        field: { type: string, description: The input that a form shows userMessage beside. }
    Role:
      type: string
      enum: [employee, supervisor, guard, admin]
      x-go-type: identity.Role
      x-go-type-import: { path: lintel/internal/identity }
    Direction:
      type: string
      enum: [in, out]
    WallClockTime:
      type: string
      description: HH:MM in the organization's time zone.
      pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$'
      maxLength: 5
      example: '09:00'
    WorkWeek:
      type: array
      description: ISO weekdays, where 1 is Monday and 7 is Sunday.
      minItems: 1
      maxItems: 7
      uniqueItems: true
      items: { type: integer, format: int16, minimum: 1, maximum: 7 }
    SignedLink:
      type: object
      description: A link that opens in a browser for 5 minutes, while its issuer keeps their role.
      required: [url, expiresAt]
      properties:
        url: { type: string }
        expiresAt: { type: string, format: date-time }

    ActivityKind:
      type: string
      enum: [punch, visitor, vehicle, denial]
    ActivityItem:
      type: object
      description: >-
        An event, with its details in the property that `kind` names. A vehicle item's `id` is that
        of its log.
      required: [id, kind, at, siteName]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/ActivityKind' }
        at: { type: string, format: date-time }
        siteName: { type: string }
        gateName: { type: string }
        punch: { $ref: '#/components/schemas/PunchActivity' }
        visitor: { $ref: '#/components/schemas/VisitorActivity' }
        vehicle: { $ref: '#/components/schemas/VehicleActivity' }
        denial: { $ref: '#/components/schemas/DenialActivity' }
    PunchActivity:
      type: object
      required: [userId, userName, direction, method, source, cardScan, workDate]
      properties:
        userId: { type: string, format: uuid }
        userName: { type: string }
        direction: { $ref: '#/components/schemas/Direction' }
        method: { $ref: '#/components/schemas/AccessMethod' }
        source: { $ref: '#/components/schemas/AttendanceSource' }
        cardScan: { type: boolean }
        workDate: { type: string, format: date }
    VisitorActivity:
      type: object
      required: [visitorId, name, hostName, direction]
      properties:
        visitorId: { type: string, format: uuid }
        name: { type: string }
        hostName: { type: string }
        direction: { $ref: '#/components/schemas/Direction' }
    VehicleActivity:
      type: object
      required: [plate, type, direction, status]
      properties:
        plate: { type: string }
        type: { $ref: '#/components/schemas/VehicleType' }
        direction: { $ref: '#/components/schemas/Direction' }
        status: { $ref: '#/components/schemas/ApprovalStatus' }
    DenialReason:
      type: string
      description: The first seven concern a card, and the rest a visitor pass.
      enum:
        - cardUnknown
        - cardRevoked
        - cardExpired
        - holderDeactivated
        - cardLocked
        - cardCodeInvalid
        - cardCodeReused
        - outsideWindow
        - wrongSite
        - notApproved
        - cancelled
        - notCheckedIn
    DenialActivity:
      type: object
      description: Has `cardId` or `visitorId`, and that person's `name`, unless the card is unknown.
      required: [reason]
      properties:
        reason: { $ref: '#/components/schemas/DenialReason' }
        name: { type: string }
        cardId: { type: string, format: uuid }
        visitorId: { type: string, format: uuid }
    ActivityPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/ActivityItem' }
        nextCursor: { type: string }

    ApprovalKind:
      type: string
      enum: [attendance, leave, visitor, vehicle]
    ApprovalStatus:
      type: string
      enum: [pending, approved, rejected, cancelled]
    Decision:
      type: string
      enum: [approved, rejected]
    ApprovalProgress:
      description: Whom a request waits on, or who decided it.
      type: object
      required: [status, waitingOn]
      properties:
        status: { $ref: '#/components/schemas/ApprovalStatus' }
        waitingOn:
          description: Names of those who can decide now. A pending request without any has no possible approver.
          type: array
          maxItems: 10000
          items: { type: string, maxLength: 200 }
        approverId: { type: string, format: uuid }
        approverName: { type: string, maxLength: 200 }
        decidedAt: { type: string, format: date-time }
        comment: { type: string, maxLength: 500 }
    ApprovalView:
      type: string
      enum: [pending, decided]
    ApprovalItem:
      description: A request, with its details in the property that kind names.
      type: object
      required: [id, kind, status, requesterId, requesterName, summary, createdAt, approval]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/ApprovalKind' }
        status: { $ref: '#/components/schemas/ApprovalStatus' }
        requesterId: { type: string, format: uuid }
        requesterName: { type: string }
        summary: { type: string }
        createdAt: { type: string, format: date-time }
        approval: { $ref: '#/components/schemas/ApprovalProgress' }
        attendance: { $ref: '#/components/schemas/AttendanceRequest' }
        visitor: { $ref: '#/components/schemas/Visitor' }
        leave: { $ref: '#/components/schemas/LeaveApproval' }
        vehicle: { $ref: '#/components/schemas/VehicleLog' }
    ApprovalPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/ApprovalItem' }
        nextCursor: { type: string }
    ApprovalCounts:
      type: object
      required: [attendance, leave, visitor, vehicle, total]
      properties:
        attendance: { type: integer }
        leave: { type: integer }
        visitor: { type: integer }
        vehicle: { type: integer }
        total: { type: integer }
    DecisionComment:
      type: string
      description: Required for a rejection.
      maxLength: 500
    ApprovalDecision:
      type: object
      required: [kind, decision]
      properties:
        kind: { $ref: '#/components/schemas/ApprovalKind' }
        decision: { $ref: '#/components/schemas/Decision' }
        comment: { $ref: '#/components/schemas/DecisionComment' }
        addToRegister:
          type: boolean
          description: When approving a vehicle, also makes its plate known.
    BulkDecision:
      type: object
      required: [ids, kind, decision]
      properties:
        ids:
          type: array
          minItems: 1
          maxItems: 200
          items: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/ApprovalKind' }
        decision: { $ref: '#/components/schemas/Decision' }
        comment: { $ref: '#/components/schemas/DecisionComment' }
    DecisionResult:
      description: Has status when the decision was recorded, and problem when it was not.
      type: object
      required: [id]
      properties:
        id: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/ApprovalStatus' }
        problem: { $ref: '#/components/schemas/Problem' }
    DecisionResultList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/DecisionResult' }

    AttendanceRequestKind:
      type: string
      enum: [correction, supervisorMark, punchReview]
    CorrectionInput:
      type: object
      description: An `outTime` before `inTime` is on the next date.
      required: [id, date, inTime, outTime, reason]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid, description: Defaults to the caller. }
        date: { type: string, format: date }
        inTime: { $ref: '#/components/schemas/WallClockTime' }
        outTime: { $ref: '#/components/schemas/WallClockTime' }
        reason: { type: string, minLength: 1, maxLength: 500 }
    MarkInput:
      type: object
      description: Without times, the mark counts the standard day.
      required: [id, userId, date, reason]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        date: { type: string, format: date }
        inTime: { $ref: '#/components/schemas/WallClockTime' }
        outTime: { $ref: '#/components/schemas/WallClockTime' }
        reason: { type: string, minLength: 1, maxLength: 500 }
    BulkMarkInput:
      type: object
      required: [marks]
      properties:
        marks:
          type: array
          minItems: 1
          maxItems: 200
          items: { $ref: '#/components/schemas/MarkInput' }
    BulkMarkItem:
      type: object
      description: Has either `request` or `problem`.
      required: [id, userId]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        request: { $ref: '#/components/schemas/AttendanceRequest' }
        problem: { $ref: '#/components/schemas/Problem' }
    BulkMarkResult:
      type: object
      required: [items]
      properties:
        items:
          type: array
          maxItems: 200
          items: { $ref: '#/components/schemas/BulkMarkItem' }
    RecordedDay:
      type: object
      description: The day as it stands while a request is pending, and as it stood before the decision.
      required: [status, workedMinutes]
      properties:
        status: { $ref: '#/components/schemas/AttendanceStatus' }
        firstIn: { type: string, format: date-time }
        lastOut: { type: string, format: date-time }
        workedMinutes: { type: integer, minimum: 0 }
    AttendanceRequest:
      type: object
      description: >-
        `recorded` is omitted when the date had no punches. `approval` is omitted for a supervisor's
        mark or correction, which needs none.
      required:
        - id
        - kind
        - userId
        - userName
        - authorId
        - authorName
        - date
        - status
        - reviewReasons
        - canWithdraw
        - createdAt
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/AttendanceRequestKind' }
        userId: { type: string, format: uuid }
        userName: { type: string, maxLength: 200 }
        authorId: { type: string, format: uuid }
        authorName: { type: string, maxLength: 200 }
        date: { type: string, format: date }
        inTime: { $ref: '#/components/schemas/WallClockTime' }
        outTime: { $ref: '#/components/schemas/WallClockTime' }
        requestedMinutes: { type: integer, minimum: 0 }
        reason: { type: string, maxLength: 500 }
        reviewReasons:
          type: array
          maxItems: 3
          items: { $ref: '#/components/schemas/ReviewReason' }
        recorded: { $ref: '#/components/schemas/RecordedDay' }
        status: { $ref: '#/components/schemas/ApprovalStatus' }
        approverId: { type: string, format: uuid }
        comment: { type: string, maxLength: 500 }
        approval: { $ref: '#/components/schemas/ApprovalProgress' }
        canWithdraw: { type: boolean }
        createdAt: { type: string, format: date-time }
    AttendanceRequestList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/AttendanceRequest' }
        nextCursor: { type: string }

    AttendanceStatus:
      type: string
      enum: [present, absent, leave, autoOut, corrected]
    AttendanceDay:
      type: object
      required: [userId, date, status, firstIn, lastOut, workedMinutes, leaveDays]
      properties:
        userId: { type: string, format: uuid }
        date: { type: string, format: date }
        status: { $ref: '#/components/schemas/AttendanceStatus' }
        source: { $ref: '#/components/schemas/AttendanceSource' }
        firstIn:
          type: string
          format: date-time
          nullable: true
          description: Null for absence, leave and a mark without times.
        lastOut: { type: string, format: date-time, nullable: true }
        openSince:
          type: string
          format: date-time
          description: Start of the open interval, which `workedMinutes` does not include.
        workedMinutes: { type: integer, minimum: 0 }
        leaveDays: { type: number, format: double, minimum: 0, maximum: 1 }
        leaveTypeName: { type: string, maxLength: 402 }
        editorName:
          type: string
          maxLength: 200
          description: The supervisor or admin who marked or corrected the day.
        pendingRequestKind: { $ref: '#/components/schemas/AttendanceRequestKind' }
    AttendanceTotals:
      type: object
      required: [presentDays, absentDays, leaveDays, autoOutDays, workedMinutes]
      properties:
        presentDays:
          type: integer
          minimum: 0
          description: Days that are present, autoOut or corrected.
        absentDays: { type: integer, minimum: 0 }
        leaveDays: { type: number, format: double, minimum: 0 }
        autoOutDays: { type: integer, minimum: 0 }
        workedMinutes: { type: integer, minimum: 0 }
    AttendanceDayList:
      type: object
      required: [userName, items, totals]
      properties:
        userName: { type: string, maxLength: 200 }
        items:
          type: array
          maxItems: 366
          items: { $ref: '#/components/schemas/AttendanceDay' }
        totals: { $ref: '#/components/schemas/AttendanceTotals' }
    AttendanceTimeline:
      type: object
      required: [userId, userName, date, events, requests, sites]
      properties:
        userId: { type: string, format: uuid }
        userName: { type: string, maxLength: 200 }
        date: { type: string, format: date }
        day: { $ref: '#/components/schemas/AttendanceDay' }
        events:
          type: array
          description: Oldest first, without duplicates.
          items: { $ref: '#/components/schemas/AccessEvent' }
        requests:
          type: array
          items: { $ref: '#/components/schemas/AttendanceRequest' }
        sites:
          type: array
          description: The sites of the events, for the map. Their gates are not listed.
          items: { $ref: '#/components/schemas/PunchSite' }
    TeamFilter:
      type: string
      description: >-
        `present` includes autoOut and corrected days, and today anyone on site. `leave` includes
        half days. `onSite` and `notIn` match only today, and `absent` only finished dates.
      enum: [present, onSite, notIn, leave, absent, autoOut, corrected]
    TeamStatus:
      type: string
      description: '`dayOff` is a date on which the person is not expected.'
      enum: [present, absent, leave, autoOut, corrected, notIn, dayOff]
    TeamMember:
      type: object
      required: [userId, userName, status, onSite, workDate, workedMinutes, leaveDays]
      properties:
        userId: { type: string, format: uuid }
        userName: { type: string, maxLength: 200 }
        status: { $ref: '#/components/schemas/TeamStatus' }
        onSite: { type: boolean }
        workDate:
          type: string
          format: date
          description: The listed date, or an earlier one for a night shift that is still open.
        source: { $ref: '#/components/schemas/AttendanceSource' }
        firstIn: { type: string, format: date-time }
        lastOut: { type: string, format: date-time }
        openSince: { type: string, format: date-time }
        workedMinutes: { type: integer, minimum: 0 }
        leaveDays: { type: number, format: double, minimum: 0, maximum: 1 }
        siteName: { type: string, maxLength: 200 }
    TeamCounts:
      type: object
      description: The length of the list under each filter, for the same date and site.
      required: [all, present, onSite, notIn, leave, absent, autoOut, corrected]
      properties:
        all: { type: integer, minimum: 0 }
        present: { type: integer, minimum: 0 }
        onSite: { type: integer, minimum: 0 }
        notIn: { type: integer, minimum: 0 }
        leave: { type: integer, minimum: 0 }
        absent: { type: integer, minimum: 0 }
        autoOut: { type: integer, minimum: 0 }
        corrected: { type: integer, minimum: 0 }
    TeamAttendanceList:
      type: object
      description: Only the first page has `counts`.
      required: [date, items]
      properties:
        date: { type: string, format: date }
        counts: { $ref: '#/components/schemas/TeamCounts' }
        items:
          type: array
          items: { $ref: '#/components/schemas/TeamMember' }
        nextCursor: { type: string }

    AuditCategory:
      type: string
      enum:
        - people
        - sites
        - gates
        - policy
        - cards
        - deniedScans
        - decisions
        - attendance
        - leave
        - visitors
        - vehicles
    AuditEntry:
      type: object
      required: [id, at, category, action, summary]
      properties:
        id: { type: string, format: uuid }
        at: { type: string, format: date-time }
        category: { $ref: '#/components/schemas/AuditCategory' }
        action: { type: string, example: userDeactivated }
        summary: { type: string, example: Deactivated Daniel Kim }
        actorId: { type: string, format: uuid, description: Omitted when the server acted. }
        actorName: { type: string }
        subjectId: { type: string, format: uuid }
    AuditEntryPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/AuditEntry' }
        nextCursor: { type: string }

    SignInCodeRequest:
      type: object
      required: [email]
      properties:
        email: { type: string, maxLength: 254, example: asha@example.com }
    SignInRequest:
      type: object
      required: [email, code]
      properties:
        email: { type: string, maxLength: 254, example: asha@example.com }
        code: { type: string, maxLength: 16, description: Spaces and dashes are ignored. }
    Session:
      type: object
      required: [token, expiresAt]
      properties:
        token:
          { type: string, description: "A JWT with the claims sub (the user's ID), iat and exp." }
        expiresAt: { type: string, format: date-time }

    CardScanMethod:
      description: How the guard read the card. `manual` is a typed code.
      type: string
      enum: [nfc, qr, manual]

    CardDenialReason:
      type: string
      enum:
        - cardUnknown
        - cardRevoked
        - cardExpired
        - holderDeactivated
        - cardLocked
        - cardCodeInvalid
        - cardCodeReused

    CardScanRequest:
      type: object
      description: Spaces and punctuation in `cardNumber` and `totpCode` are ignored.
      required: [id, cardNumber, totpCode, gateId, method]
      properties:
        id: { type: string, format: uuid }
        cardNumber: { type: string, minLength: 1, maxLength: 40 }
        totpCode: { type: string, minLength: 1, maxLength: 40 }
        gateId: { type: string, format: uuid }
        method: { $ref: '#/components/schemas/CardScanMethod' }
        direction: { $ref: '#/components/schemas/Direction' }
        verifyOnly: { type: boolean, description: Uses up the code but records no punch. }

    CardHolder:
      type: object
      required: [userId, fullName, roles, cardNumber, cardExpiresAt]
      properties:
        userId: { type: string, format: uuid }
        fullName: { type: string, maxLength: 200 }
        roles: { type: array, maxItems: 4, items: { $ref: '#/components/schemas/Role' } }
        reportingHeadName: { type: string, maxLength: 200 }
        cardNumber: { type: string, maxLength: 12 }
        cardExpiresAt: { type: string, format: date-time }
        cardRevokedAt: { type: string, format: date-time }

    CardVerdict:
      type: object
      description: >-
        `holder` is absent for an unknown card number. `punchStatus` and `event` are absent for a
        denied or a verify-only scan.
      required: [id, at, gateName]
      properties:
        id: { type: string, format: uuid }
        at: { type: string, format: date-time }
        gateName: { type: string, maxLength: 200 }
        holder: { $ref: '#/components/schemas/CardHolder' }
        punchStatus: { $ref: '#/components/schemas/PunchStatus' }
        event: { $ref: '#/components/schemas/AccessEvent' }

    CardDenial:
      description: A problem whose `errorCode` is a CardDenialReason.
      allOf:
        - $ref: '#/components/schemas/Problem'
        - type: object
          required: [verdict]
          properties:
            verdict: { $ref: '#/components/schemas/CardVerdict' }

    CardScan:
      type: object
      description: >-
        `denialReason` is absent for a granted scan, and `direction` for one that was not a punch.
      required: [id, at, method, gateName, guardName]
      properties:
        id: { type: string, format: uuid }
        at: { type: string, format: date-time }
        method: { $ref: '#/components/schemas/CardScanMethod' }
        gateName: { type: string, maxLength: 200 }
        guardName: { type: string, maxLength: 200 }
        denialReason: { $ref: '#/components/schemas/CardDenialReason' }
        direction: { $ref: '#/components/schemas/Direction' }

    CardScanPage:
      type: object
      required: [items]
      properties:
        items: { type: array, maxItems: 200, items: { $ref: '#/components/schemas/CardScan' } }
        nextCursor: { type: string, maxLength: 2048 }

    CardStatus:
      type: string
      enum: [active, revoked, expired]

    CardRevocationReason:
      description: >-
        `lostPhone` also ends the holder's sessions, and `leftOrganization` also deactivates the
        holder.
      type: string
      enum: [lostPhone, leftOrganization, replaced, other]

    CardExpiryDate:
      description: >-
        The last date on which the card works, at most 10 years ahead. Defaults to a year from
        today.
      type: string
      format: date

    Card:
      type: object
      required:
        - id
        - userId
        - userName
        - userActive
        - cardNumber
        - status
        - issuedAt
        - issuedBy
        - issuedByName
        - expiresAt
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        userName: { type: string, maxLength: 200 }
        userActive: { type: boolean }
        cardNumber: { type: string, maxLength: 12 }
        status: { $ref: '#/components/schemas/CardStatus' }
        issuedAt: { type: string, format: date-time }
        issuedBy: { type: string, format: uuid }
        issuedByName: { type: string, maxLength: 200 }
        expiresAt: { type: string, format: date-time }
        revokedAt: { type: string, format: date-time }
        revokedByName: { type: string, maxLength: 200 }
        revocationReason: { $ref: '#/components/schemas/CardRevocationReason' }

    MyCard:
      type: object
      required: [id, userId, cardNumber, status, issuedAt, expiresAt]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        cardNumber: { type: string, maxLength: 12 }
        status: { $ref: '#/components/schemas/CardStatus' }
        issuedAt: { type: string, format: date-time }
        expiresAt: { type: string, format: date-time }
        revokedAt: { type: string, format: date-time }
        totpSecret:
          description: >-
            The base32 secret of the card's RFC 6238 code (SHA-256, 8 digits, 30 s). Present only
            while the card is active.
          type: string
          maxLength: 52

    CardPage:
      type: object
      required: [items]
      properties:
        items: { type: array, maxItems: 200, items: { $ref: '#/components/schemas/Card' } }
        nextCursor: { type: string, maxLength: 2048 }

    CardCounts:
      type: object
      required: [activeCount, revokedCount, expiredCount, missingCount]
      properties:
        activeCount: { type: integer, minimum: 0, maximum: 10000000 }
        revokedCount: { type: integer, minimum: 0, maximum: 10000000 }
        expiredCount: { type: integer, minimum: 0, maximum: 10000000 }
        missingCount: { type: integer, minimum: 0, maximum: 10000000 }

    UserWithoutCard:
      type: object
      required: [id, fullName, email]
      properties:
        id: { type: string, format: uuid }
        fullName: { type: string, maxLength: 200 }
        email: { type: string, maxLength: 254 }

    UserWithoutCardPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          maxItems: 200
          items: { $ref: '#/components/schemas/UserWithoutCard' }
        nextCursor: { type: string, maxLength: 2048 }

    Dashboard:
      type: object
      description: >-
        A property that the caller's roles do not grant is omitted. Each count is the length of the
        list that it names, for the same caller and site.
      required: [date, personal, unreadNotificationCount]
      properties:
        date: { type: string, format: date }
        personal: { $ref: '#/components/schemas/PersonalSummary' }
        unreadNotificationCount: { type: integer }
        headcount: { type: integer, description: Supervisor and admin. The team list. }
        presentCount: { type: integer, description: Supervisor and admin. Team filter `present`. }
        onSiteCount: { type: integer, description: Supervisor and admin. Team filter `onSite`. }
        onLeaveCount: { type: integer, description: Supervisor and admin. Team filter `leave`. }
        notInCount: { type: integer, description: Supervisor and admin. Team filter `notIn`. }
        pendingApprovalCount: { type: integer, description: Supervisor and admin. Approvals. }
        visitorsInsideCount:
          type: integer
          description: Supervisor, guard and admin. Visitor view `inside`.
        vehiclesInsideCount:
          type: integer
          description: Supervisor, guard and admin. Vehicle view `inside`.
        pendingVehicleCount:
          type: integer
          description: Supervisor, guard and admin. Vehicle view `pending`.
        recentActivity:
          type: array
          description: Supervisor, guard and admin.
          maxItems: 5
          items: { $ref: '#/components/schemas/ActivityItem' }
        notInYet:
          type: array
          description: Supervisor. The start of team filter `notIn`.
          maxItems: 5
          items: { $ref: '#/components/schemas/TeamMember' }
        expectedVisitors:
          type: array
          description: Guard. Today's next pending or approved visits at their sites.
          maxItems: 5
          items: { $ref: '#/components/schemas/ExpectedVisitor' }
        arrivalsByHour:
          type: array
          description: Admin. The number of today's first ins, indexed by local hour.
          minItems: 24
          maxItems: 24
          items: { type: integer }
        presenceTrend:
          type: array
          description: Admin. The last seven dates, ending today.
          minItems: 7
          maxItems: 7
          items: { $ref: '#/components/schemas/DailyPresence' }
        setup: { $ref: '#/components/schemas/OrganizationSummary' }
    PersonalSummary:
      type: object
      required: [punchState, weekWorkedMinutes, weekDays, expectedVisitorCount, attentionItems]
      properties:
        punchState: { $ref: '#/components/schemas/PunchState' }
        weekWorkedMinutes: { type: integer, description: Excludes the open interval. }
        weekDays:
          type: array
          description: Monday to Sunday of the current week.
          minItems: 7
          maxItems: 7
          items: { $ref: '#/components/schemas/DailyMinutes' }
        cardStatus: { $ref: '#/components/schemas/CardStatus' }
        leaveDaysLeft:
          type: number
          format: double
          description: This year's total. Omitted when the organization has no leave type.
        expectedVisitorCount:
          type: integer
          description: Today's pending or approved visits that the caller hosts.
        attentionItems:
          type: array
          items: { $ref: '#/components/schemas/AttentionItem' }
    AttentionKind:
      type: string
      enum: [visitApproval, autoOut, missingIn, cardExpiring]
    AttentionItem:
      type: object
      description: >-
        `autoOut` has `inTime` and `missingIn` has `outTime`, to prefill a correction of `date`.
        `visitApproval` has the visitor and the date of the visit. `cardExpiring` has the last
        valid date.
      required: [kind, date]
      properties:
        kind: { $ref: '#/components/schemas/AttentionKind' }
        date: { type: string, format: date }
        inTime: { $ref: '#/components/schemas/WallClockTime' }
        outTime: { $ref: '#/components/schemas/WallClockTime' }
        visitorId: { type: string, format: uuid }
        visitorName: { type: string }
    DailyMinutes:
      type: object
      required: [date, workedMinutes]
      properties:
        date: { type: string, format: date }
        workedMinutes: { type: integer }
    DailyPresence:
      type: object
      required: [date, presentCount]
      properties:
        date: { type: string, format: date }
        presentCount: { type: integer }
    ExpectedVisitor:
      type: object
      required: [id, name, hostName, windowStart, status]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        hostName: { type: string }
        windowStart: { type: string, format: date-time }
        status: { $ref: '#/components/schemas/VisitorStatus' }

    Gate:
      type: object
      required: [id, siteId, siteName, name, qrPayload, archived]
      properties:
        id: { type: string, format: uuid }
        siteId: { type: string, format: uuid }
        siteName: { type: string }
        name: { type: string }
        qrPayload: { type: string, description: 'lintel:gate:<gate ID>:<HMAC signature>' }
        qrRotatedAt: { type: string, format: date-time }
        nfcTagId: { type: string, description: Upper-case hexadecimal without separators. }
        beaconUuid: { type: string, format: uuid }
        beaconMajor: { type: integer }
        beaconMinor: { type: integer }
        archived: { type: boolean }
    GateList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Gate' }
    GateCreate:
      type: object
      description: The three beacon fields are given together or not at all.
      required: [id, siteId, name]
      properties:
        id: { type: string, format: uuid }
        siteId: { type: string, format: uuid }
        name: { type: string, maxLength: 120 }
        nfcTagId:
          type: string
          description: 4 to 10 hexadecimal bytes in any case, with or without separators.
          maxLength: 64
          example: '04:A2:24:5B:6C:80:01'
        beaconUuid: { type: string, format: uuid }
        beaconMajor: { type: integer, minimum: 0, maximum: 65535 }
        beaconMinor: { type: integer, minimum: 0, maximum: 65535 }
    GateUpdate:
      type: object
      description: Omitted fields keep their values, and null removes the tag or the beacon.
      properties:
        name: { type: string, maxLength: 120 }
        nfcTagId:
          type: string
          description: 4 to 10 hexadecimal bytes in any case, with or without separators.
          maxLength: 64
          example: '04:A2:24:5B:6C:80:01'
          nullable: true
        beaconUuid: { type: string, format: uuid, nullable: true }
        beaconMajor: { type: integer, minimum: 0, maximum: 65535, nullable: true }
        beaconMinor: { type: integer, minimum: 0, maximum: 65535, nullable: true }

    Health:
      type: object
      required: [status]
      properties:
        status: { type: string, example: ok }

    LeaveTypeCreate:
      type: object
      required: [id, name, annualDays]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, maxLength: 60 }
        annualDays: { $ref: '#/components/schemas/AnnualDays' }
    LeaveTypeUpdate:
      type: object
      properties:
        name: { type: string, maxLength: 60 }
        annualDays: { $ref: '#/components/schemas/AnnualDays' }
    LeaveType:
      type: object
      required: [id, orgId, name, annualDays]
      properties:
        id: { type: string, format: uuid }
        orgId: { type: string, format: uuid }
        name: { type: string }
        annualDays: { $ref: '#/components/schemas/AnnualDays' }
    LeaveTypeList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/LeaveType' }
    AnnualDays:
      type: number
      format: double
      minimum: 0
      maximum: 366
      multipleOf: 0.5
    Holiday:
      type: object
      required: [id, date, name]
      properties:
        id: { type: string, format: uuid }
        date: { type: string, format: date }
        name: { type: string, maxLength: 60 }
    HolidayList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Holiday' }

    DayHalf:
      type: string
      enum: [first, second]
    LeaveRequestCreate:
      type: object
      required: [id, typeId, startDate, endDate]
      properties:
        id: { type: string, format: uuid }
        typeId: { type: string, format: uuid }
        startDate: { type: string, format: date }
        endDate: { type: string, format: date }
        halfDay: { type: boolean, description: One date only; half defaults to first. }
        half: { $ref: '#/components/schemas/DayHalf' }
        reason: { type: string, maxLength: 500 }
    LeaveRequest:
      type: object
      required:
        [
          id,
          userId,
          userName,
          typeId,
          typeName,
          startDate,
          endDate,
          halfDay,
          days,
          status,
          createdAt,
          approval,
        ]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        userName: { type: string }
        typeId: { type: string, format: uuid }
        typeName: { type: string }
        startDate: { type: string, format: date }
        endDate: { type: string, format: date }
        halfDay: { type: boolean }
        half: { $ref: '#/components/schemas/DayHalf' }
        days: { type: number, format: double }
        reason: { type: string }
        status: { $ref: '#/components/schemas/ApprovalStatus' }
        createdAt: { type: string, format: date-time }
        approval: { $ref: '#/components/schemas/ApprovalProgress' }
        approverId: { type: string, format: uuid, description: Who decided the request. }
        comment: { type: string, description: The approver's comment. }
        cancelledByName: { type: string }
        cancellationReason: { type: string }
    LeaveRequestPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/LeaveRequest' }
        nextCursor: { type: string }
    LeaveCancellation:
      type: object
      properties:
        reason: { type: string, maxLength: 500 }
    LeaveYearCost:
      type: object
      description: The part of a request that falls in one calendar year.
      required: [year, days, remainingDays]
      properties:
        year: { type: integer }
        days: { type: number, format: double }
        remainingDays: { type: number, format: double, description: The balance after the request. }
    LeavePreview:
      type: object
      required: [days, costs, holidays]
      properties:
        days: { type: number, format: double }
        costs:
          type: array
          items: { $ref: '#/components/schemas/LeaveYearCost' }
        holidays:
          type: array
          items: { $ref: '#/components/schemas/Holiday' }
        problem: { $ref: '#/components/schemas/Problem' }
    LeaveApproval:
      type: object
      description: A request as its approver sees it. Both lists are empty once it is decided.
      required: [request, costs, teammatesAway]
      properties:
        request: { $ref: '#/components/schemas/LeaveRequest' }
        costs:
          type: array
          items: { $ref: '#/components/schemas/LeaveYearCost' }
        teammatesAway:
          type: array
          description: Up to 20 overlapping requests of people with the same reporting head.
          items: { $ref: '#/components/schemas/TeammateLeave' }
    TeammateLeave:
      type: object
      required: [userName, startDate, endDate, status]
      properties:
        userName: { type: string }
        startDate: { type: string, format: date }
        endDate: { type: string, format: date }
        status: { $ref: '#/components/schemas/ApprovalStatus' }
    LeaveBalance:
      type: object
      description: availableDays is annualDays + adjustmentDays - approvedDays - pendingDays.
      required:
        [typeId, typeName, annualDays, adjustmentDays, approvedDays, pendingDays, availableDays]
      properties:
        typeId: { type: string, format: uuid }
        typeName: { type: string }
        annualDays: { type: number, format: double }
        adjustmentDays: { type: number, format: double }
        approvedDays: { type: number, format: double }
        pendingDays: { type: number, format: double }
        availableDays: { type: number, format: double }
    LeaveBalanceList:
      type: object
      required: [year, userName, items]
      properties:
        year: { type: integer }
        userName: { type: string }
        items:
          type: array
          items: { $ref: '#/components/schemas/LeaveBalance' }
    LeaveAdjustmentCreate:
      type: object
      required: [id, userId, typeId, year, days, reason]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        typeId: { type: string, format: uuid }
        year: { type: integer, minimum: 2000, maximum: 2200 }
        days: { type: number, format: double, minimum: -366, maximum: 366, multipleOf: 0.5 }
        reason: { type: string, maxLength: 500 }
    LeaveAdjustment:
      type: object
      required: [id, userId, typeId, typeName, year, days, reason, createdByName, createdAt]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        typeId: { type: string, format: uuid }
        typeName: { type: string }
        year: { type: integer }
        days: { type: number, format: double }
        reason: { type: string }
        createdByName: { type: string }
        createdAt: { type: string, format: date-time }
    LeaveAdjustmentPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/LeaveAdjustment' }
        nextCursor: { type: string }

    NotificationKind:
      type: string
      enum: [approvalRequested, requestApproved, requestRejected, alert, info]
    NotificationSubjectType:
      type: string
      enum: [approval, attendanceDay, attendanceRequest, correction, card, leave, visitor, vehicle]
    NotificationSubject:
      description: What a notification opens.
      type: object
      x-go-type: json.RawMessage
      required: [type]
      properties:
        type: { $ref: '#/components/schemas/NotificationSubjectType' }
        id: { type: string, format: uuid }
        approvalKind: { $ref: '#/components/schemas/ApprovalKind' }
        date: { type: string, format: date }
        inTime: { $ref: '#/components/schemas/WallClockTime' }
    Notification:
      type: object
      required: [id, kind, title, body, subject, createdAt]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/NotificationKind' }
        title: { type: string }
        body: { type: string }
        subject: { $ref: '#/components/schemas/NotificationSubject' }
        createdAt: { type: string, format: date-time }
        readAt: { type: string, format: date-time }
    NotificationPage:
      type: object
      required: [items, unreadCount]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Notification' }
        unreadCount: { type: integer, description: Counts the whole inbox. }
        nextCursor: { type: string }
    PushPlatform:
      type: string
      enum: [ios, android]
    PushToken:
      type: object
      required: [token, platform]
      properties:
        token: { type: string, minLength: 1, maxLength: 4096 }
        platform: { $ref: '#/components/schemas/PushPlatform' }
    LiveMessageType:
      type: string
      enum: [ready, refetch, heartbeat]
    LiveMessage:
      description: |
        A server message on the WebSocket at `/live-events`. The client's first message is
        `{"token": "<session token>"}`. The server answers `ready`, or closes with code 4401. It
        then sends `refetch` at most once a second and `heartbeat` every 25 seconds.
      type: object
      required: [type]
      properties:
        type: { $ref: '#/components/schemas/LiveMessageType' }
        topics:
          description: The tags of the operations whose responses have changed.
          type: array
          items: { type: string }

    Me:
      type: object
      required: [user, organization, serverTime]
      properties:
        user: { $ref: '#/components/schemas/User' }
        organization: { $ref: '#/components/schemas/Organization' }
        serverTime: { type: string, format: date-time }
    Organization:
      type: object
      required:
        - id
        - name
        - timezone
        - autoPunchOutHours
        - geofenceRequired
        - standardDayMinutes
        - retentionDays
        - workWeek
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        timezone: { type: string, description: An IANA time zone name. }
        autoPunchOutHours: { type: integer }
        geofenceRequired: { type: boolean }
        standardDayMinutes: { type: integer, description: What a mark without times counts. }
        retentionDays:
          type: integer
          description: Visitor photos and punch coordinates are erased after this many days.
        workWeek: { $ref: '#/components/schemas/WorkWeek' }
    OrganizationUpdate:
      type: object
      description: Omitted fields keep their values.
      properties:
        name: { type: string, maxLength: 120 }
        timezone: { type: string, maxLength: 64, example: Europe/Berlin }
        autoPunchOutHours: { type: integer, minimum: 1, maximum: 24 }
        geofenceRequired: { type: boolean }
        standardDayMinutes: { type: integer, minimum: 30, maximum: 1440 }
        retentionDays: { type: integer, minimum: 1, maximum: 3650 }
        workWeek: { $ref: '#/components/schemas/WorkWeek' }
    OrganizationSummary:
      type: object
      required: [siteCount, gateCount, userCount, cardCount, leaveTypeCount]
      properties:
        siteCount: { type: integer }
        gateCount: { type: integer }
        userCount: { type: integer }
        cardCount: { type: integer }
        leaveTypeCount: { type: integer }

    AccessMethod:
      type: string
      enum: [nfc, qr, ble, manual]
    PunchMethod:
      type: string
      enum: [nfc, qr, ble]
    AttendanceSource:
      type: string
      enum: [self, supervisor, auto]
    PunchStatus:
      type: string
      enum: [accepted, duplicate, rejected]
    LocationStatus:
      type: string
      description: '`outside` is recorded only where the geofence is not required.'
      enum: [inside, outside, unverified]
    ReviewReason:
      type: string
      enum: [locationUnverified, clockSkew, lateSync]
    PunchLocation:
      type: object
      required: [lat, lng]
      properties:
        lat: { type: number, format: double, minimum: -90, maximum: 90 }
        lng: { type: number, format: double, minimum: -180, maximum: 180 }
        accuracyM:
          type: number
          format: double
          minimum: 0
          maximum: 40000000
          description: Counts as 0 when omitted.
        mocked: { type: boolean }
        ageSeconds:
          type: integer
          minimum: 0
          maximum: 2147483647
          description: Age of the fix at the punch. A fix older than 60 s is not used.
    BeaconReading:
      type: object
      required: [uuid, major, minor, rssi]
      properties:
        uuid: { type: string, format: uuid }
        major: { type: integer, minimum: 0, maximum: 65535 }
        minor: { type: integer, minimum: 0, maximum: 65535 }
        rssi: { type: integer, minimum: -128, maximum: 127 }
    PunchInput:
      type: object
      required: [id, method]
      properties:
        id: { type: string, format: uuid }
        method: { $ref: '#/components/schemas/PunchMethod' }
        nfcTagId: { type: string, maxLength: 128 }
        qrPayload: { type: string, maxLength: 512 }
        beacon: { $ref: '#/components/schemas/BeaconReading' }
        direction: { $ref: '#/components/schemas/Direction' }
        location:
          nullable: true
          allOf: [{ $ref: '#/components/schemas/PunchLocation' }]
    QueuedPunchInput:
      type: object
      required: [id, method, at, direction]
      properties:
        id: { type: string, format: uuid }
        method: { $ref: '#/components/schemas/PunchMethod' }
        nfcTagId: { type: string, maxLength: 128 }
        qrPayload: { type: string, maxLength: 512 }
        beacon: { $ref: '#/components/schemas/BeaconReading' }
        direction: { $ref: '#/components/schemas/Direction' }
        location:
          nullable: true
          allOf: [{ $ref: '#/components/schemas/PunchLocation' }]
        at: { type: string, format: date-time, description: The device time of the punch. }
    PunchSyncInput:
      type: object
      required: [sentAt, punches]
      properties:
        sentAt: { type: string, format: date-time, description: The device time of this request. }
        punches:
          type: array
          maxItems: 200
          items: { $ref: '#/components/schemas/QueuedPunchInput' }
    AccessEvent:
      type: object
      description: An automatic out has the gate of its in, and the method `manual`.
      required:
        - id
        - userId
        - gateId
        - gateName
        - siteId
        - siteName
        - method
        - direction
        - at
        - workDate
        - lat
        - lng
        - source
        - offlineQueued
        - cardScan
        - missingIn
        - voided
        - reviewReasons
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        gateId: { type: string, format: uuid }
        gateName: { type: string, maxLength: 200 }
        siteId: { type: string, format: uuid }
        siteName: { type: string, maxLength: 200 }
        method: { $ref: '#/components/schemas/AccessMethod' }
        direction: { $ref: '#/components/schemas/Direction' }
        at: { type: string, format: date-time }
        workDate: { type: string, format: date }
        lat: { type: number, format: double, nullable: true, minimum: -90, maximum: 90 }
        lng: { type: number, format: double, nullable: true, minimum: -180, maximum: 180 }
        accuracyM: { type: number, format: double, minimum: 0, maximum: 40000000 }
        locationStatus: { $ref: '#/components/schemas/LocationStatus' }
        source: { $ref: '#/components/schemas/AttendanceSource' }
        offlineQueued: { type: boolean }
        cardScan: { type: boolean, description: A guard scanned the person's card. }
        missingIn: { type: boolean, description: An out that closed no interval. }
        voided: { type: boolean, description: A rejected review removed it from the hours. }
        reviewReasons:
          type: array
          description: Why the punch went to review; empty if it did not.
          maxItems: 3
          items: { $ref: '#/components/schemas/ReviewReason' }
    PunchResult:
      type: object
      description: For a duplicate, `event` is the earlier punch that counts.
      required: [punchStatus, event]
      properties:
        punchStatus: { $ref: '#/components/schemas/PunchStatus' }
        event: { $ref: '#/components/schemas/AccessEvent' }
    PunchSyncItem:
      type: object
      description: Has `problem` when rejected, and `event` otherwise.
      required: [id, punchStatus]
      properties:
        id: { type: string, format: uuid }
        punchStatus: { $ref: '#/components/schemas/PunchStatus' }
        event: { $ref: '#/components/schemas/AccessEvent' }
        problem: { $ref: '#/components/schemas/Problem' }
    PunchSyncResult:
      type: object
      required: [items]
      properties:
        items:
          type: array
          maxItems: 200
          items: { $ref: '#/components/schemas/PunchSyncItem' }
    PunchState:
      type: object
      description: >-
        `lastEvent` is the latest event of the last few days. While `punchedIn`, it is the in that
        opened the interval.
      required: [punchedIn, directionRequired, todayWorkedMinutes]
      properties:
        punchedIn: { type: boolean }
        lastEvent: { $ref: '#/components/schemas/AccessEvent' }
        autoPunchOutAt:
          type: string
          format: date-time
          description: >-
            While `punchedIn`, when the interval will close by itself. While `directionRequired`,
            when it did.
        directionRequired: { type: boolean }
        todayWorkedMinutes:
          type: integer
          minimum: 0
          description: Closed intervals of the shift that is open or ended today, or else of today.
    PunchGate:
      type: object
      required: [id, name]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, maxLength: 200 }
        beaconUuid: { type: string, format: uuid }
        beaconMajor: { type: integer, minimum: 0, maximum: 65535 }
        beaconMinor: { type: integer, minimum: 0, maximum: 65535 }
    PunchSite:
      type: object
      required: [id, name, lat, lng, radiusM, gates]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, maxLength: 200 }
        lat: { type: number, format: double, minimum: -90, maximum: 90 }
        lng: { type: number, format: double, minimum: -180, maximum: 180 }
        radiusM: { type: integer, minimum: 0 }
        gates:
          type: array
          items: { $ref: '#/components/schemas/PunchGate' }
    PunchOverview:
      type: object
      required: [state, sites]
      properties:
        state: { $ref: '#/components/schemas/PunchState' }
        sites:
          type: array
          items: { $ref: '#/components/schemas/PunchSite' }

    Site:
      type: object
      required: [id, orgId, name, lat, lng, radiusM, archived, gates]
      properties:
        id: { type: string, format: uuid }
        orgId: { type: string, format: uuid }
        name: { type: string }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        radiusM: { type: integer }
        archived: { type: boolean }
        gates:
          type: array
          items: { $ref: '#/components/schemas/SiteGate' }
    SiteGate:
      type: object
      description: What every role may know about a gate.
      required: [id, name]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
    SiteList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Site' }
    SiteCreate:
      type: object
      required: [id, name, lat, lng]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, maxLength: 120 }
        lat: { type: number, format: double, minimum: -90, maximum: 90 }
        lng: { type: number, format: double, minimum: -180, maximum: 180 }
        radiusM: { type: integer, minimum: 10, maximum: 5000, description: 150 by default. }
    SiteUpdate:
      type: object
      description: Omitted fields keep their values.
      properties:
        name: { type: string, maxLength: 120 }
        lat: { type: number, format: double, minimum: -90, maximum: 90 }
        lng: { type: number, format: double, minimum: -180, maximum: 180 }
        radiusM: { type: integer, minimum: 10, maximum: 5000 }

    TimesheetLayout:
      description: One row for each person and day, or one for each person.
      type: string
      enum: [day, person]

    TimesheetExport:
      type: object
      required: [from, to, layout]
      properties:
        from: { type: string, format: date }
        to: { type: string, format: date }
        layout: { $ref: '#/components/schemas/TimesheetLayout' }
        decimalComma:
          description: Writes 7,5 for 7.5, and separates cells with semicolons.
          type: boolean

    Timesheet:
      type: object
      required: [userId, userName, userActive, totals, pendingDays]
      properties:
        userId: { type: string, format: uuid }
        userName: { type: string, maxLength: 200 }
        userActive: { type: boolean }
        totals: { $ref: '#/components/schemas/AttendanceTotals' }
        pendingDays:
          description: The dates with a pending correction, punch review or leave request.
          type: integer
          minimum: 0
          maximum: 366

    TimesheetPage:
      type: object
      required: [items]
      properties:
        items: { type: array, maxItems: 200, items: { $ref: '#/components/schemas/Timesheet' } }
        nextCursor: { type: string, maxLength: 2048 }

    TimesheetSummary:
      type: object
      required: [userCount, workedMinutes, pendingDays]
      properties:
        userCount: { type: integer, minimum: 0 }
        workedMinutes: { type: integer, format: int64, minimum: 0 }
        pendingDays: { type: integer, minimum: 0 }

    UserImportStatus:
      type: string
      enum: [new, unchanged, faulty]

    UserImportBalance:
      type: object
      required: [leaveTypeName, days]
      properties:
        leaveTypeName: { type: string }
        days: { type: number, format: double }

    UserImportRow:
      type: object
      required: [line, status, fullName, email]
      properties:
        line: { type: integer, description: The line of the body on which the row starts. }
        status: { $ref: '#/components/schemas/UserImportStatus' }
        fullName: { type: string }
        email: { type: string }
        roles: { type: array, items: { $ref: '#/components/schemas/Role' } }
        reportingHeadName: { type: string }
        siteNames: { type: array, items: { type: string } }
        balances: { type: array, items: { $ref: '#/components/schemas/UserImportBalance' } }
        errorCode: { type: string }
        userMessage: { type: string, description: The cause of a faulty row. }

    UserImportReport:
      type: object
      required: [newCount, unchangedCount, faultyCount, ignoredColumns, rows]
      properties:
        newCount: { type: integer }
        unchangedCount: { type: integer }
        faultyCount: { type: integer }
        ignoredColumns: { type: array, items: { type: string } }
        rows: { type: array, items: { $ref: '#/components/schemas/UserImportRow' } }

    Roles:
      type: array
      minItems: 1
      maxItems: 4
      uniqueItems: true
      items: { $ref: '#/components/schemas/Role' }
    UserStatus:
      type: string
      description: A person is invited until their first sign-in.
      enum: [invited, active, deactivated]
    GuardSiteIds:
      type: array
      description: The sites at which a guard acts. Empty without the guard role.
      maxItems: 500
      items: { type: string, format: uuid }
    User:
      type: object
      required:
        [id, orgId, fullName, email, roles, reportingHeadId, siteIds, active, status, createdAt]
      properties:
        id: { type: string, format: uuid }
        orgId: { type: string, format: uuid }
        fullName: { type: string }
        email: { type: string }
        roles: { $ref: '#/components/schemas/Roles' }
        reportingHeadId: { type: string, format: uuid, nullable: true }
        reportingHeadName: { type: string }
        siteIds: { $ref: '#/components/schemas/GuardSiteIds' }
        workWeek: { $ref: '#/components/schemas/WorkWeek' }
        active: { type: boolean }
        status: { $ref: '#/components/schemas/UserStatus' }
        invitedAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
    UserPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/User' }
        nextCursor: { type: string }
    UserCreate:
      type: object
      required: [id, fullName, email, roles]
      properties:
        id: { type: string, format: uuid }
        fullName: { type: string, maxLength: 120 }
        email: { type: string, maxLength: 254, example: asha@example.com }
        roles: { $ref: '#/components/schemas/Roles' }
        reportingHeadId: { type: string, format: uuid, nullable: true }
        siteIds: { $ref: '#/components/schemas/GuardSiteIds' }
        workWeek: { $ref: '#/components/schemas/WorkWeek' }
    UserUpdate:
      type: object
      description: Omitted fields keep their values.
      properties:
        fullName: { type: string, maxLength: 120 }
        email: { type: string, maxLength: 254, example: asha@example.com }
        roles: { $ref: '#/components/schemas/Roles' }
        reportingHeadId: { type: string, format: uuid, nullable: true }
        siteIds: { $ref: '#/components/schemas/GuardSiteIds' }
        workWeek:
          description: Null follows the organization's work week.
          nullable: true
          allOf: [{ $ref: '#/components/schemas/WorkWeek' }]
        active: { type: boolean }
    DirectoryEntry:
      type: object
      required: [id, fullName]
      properties:
        id: { type: string, format: uuid }
        fullName: { type: string }
    DirectoryPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/DirectoryEntry' }
        nextCursor: { type: string }

    Plate:
      type: string
      description: Shown as typed, and compared without case, spaces or punctuation.
      maxLength: 24
    VehicleType:
      type: string
      enum: [car, bike, truck, other]
    VehicleView:
      type: string
      enum: [inside, pending, history]
    VehicleDetails:
      type: object
      required: [plate, type]
      properties:
        plate: { $ref: '#/components/schemas/Plate' }
        type: { $ref: '#/components/schemas/VehicleType' }
        driver: { type: string, maxLength: 120, x-go-type-skip-optional-pointer: true }
        linkedUserId: { type: string, format: uuid }
    VehicleLogCreate:
      description: Has at most one of linkedUserId and linkedVisitorId.
      allOf:
        - $ref: '#/components/schemas/VehicleDetails'
        - type: object
          required: [id, direction, gateId]
          properties:
            id: { type: string, format: uuid }
            linkedVisitorId: { type: string, format: uuid }
            direction: { $ref: '#/components/schemas/Direction' }
            gateId: { type: string, format: uuid }
    VehicleLog:
      type: object
      required:
        - id
        - plate
        - type
        - driver
        - direction
        - at
        - status
        - inside
        - siteId
        - siteName
        - gateId
        - gateName
        - loggedByName
      properties:
        id: { type: string, format: uuid }
        plate: { type: string }
        type: { $ref: '#/components/schemas/VehicleType' }
        driver: { type: string }
        direction: { $ref: '#/components/schemas/Direction' }
        at: { type: string, format: date-time }
        status: { $ref: '#/components/schemas/ApprovalStatus' }
        inside:
          { type: boolean, description: This is an approved entry and the plate's latest log. }
        siteId: { type: string, format: uuid }
        siteName: { type: string }
        gateId: { type: string, format: uuid }
        gateName: { type: string }
        loggedByName: { type: string }
        linkedUserId: { type: string, format: uuid }
        linkedVisitorId: { type: string, format: uuid }
        linkedName:
          type: string
          description: The name of the linked employee or visitor.
          x-go-type-skip-optional-pointer: true
        approverId: { type: string, format: uuid, description: Who decided the entry. }
        approval: { $ref: '#/components/schemas/ApprovalProgress' }
    VehicleLogPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/VehicleLog' }
        nextCursor: { type: string }
    VehicleCounts:
      type: object
      required: [insideCount, pendingCount]
      properties:
        insideCount: { type: integer }
        pendingCount: { type: integer }
    PlateLookup:
      description: latestLog is absent when it is at a site that the caller does not guard.
      type: object
      properties:
        registeredVehicle: { $ref: '#/components/schemas/RegisteredVehicle' }
        latestLog: { $ref: '#/components/schemas/VehicleLog' }
    RegisteredVehicleCreate:
      allOf:
        - $ref: '#/components/schemas/VehicleDetails'
        - type: object
          required: [id]
          properties:
            id: { type: string, format: uuid }
    VehicleOwner:
      type: object
      required: [id, fullName, active]
      properties:
        id: { type: string, format: uuid }
        fullName: { type: string }
        active: { type: boolean }
    RegisteredVehicle:
      type: object
      required: [id, plate, type, driver]
      properties:
        id: { type: string, format: uuid }
        plate: { type: string }
        type: { $ref: '#/components/schemas/VehicleType' }
        driver: { type: string }
        linkedUser: { $ref: '#/components/schemas/VehicleOwner' }
    RegisteredVehiclePage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/RegisteredVehicle' }
        nextCursor: { type: string }

    VisitorScanOutcome:
      type: string
      description: What a scan did. Present only in the response to that scan.
      enum: [checkedIn, checkedOut, unchanged, verified]

    VisitorScanInput:
      type: object
      required: [id, passCode, gateId]
      properties:
        id: { type: string, format: uuid }
        passCode:
          type: string
          maxLength: 40
          description: In any case, with or without the dash.
        gateId: { type: string, format: uuid }
        direction: { $ref: '#/components/schemas/Direction' }
        verifyOnly: { type: boolean, description: Checks the pass and changes nothing. }

    VisitorEventInput:
      type: object
      required: [id, direction]
      properties:
        id: { type: string, format: uuid }
        direction: { $ref: '#/components/schemas/Direction' }

    VisitorScanProblem:
      allOf:
        - $ref: '#/components/schemas/Problem'
        - type: object
          properties:
            visitor: { $ref: '#/components/schemas/Visitor' }

    VisitorStatus:
      type: string
      enum: [pending, approved, rejected, cancelled, checkedIn, checkedOut, expired]

    VisitorView:
      type: string
      enum: [today, upcoming, past, inside]

    VisitorInput:
      type: object
      required: [id, name, siteId, windowStart, windowEnd]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, maxLength: 100 }
        phone: { type: string, maxLength: 40 }
        company: { type: string, maxLength: 100 }
        purpose: { type: string, maxLength: 200 }
        hostId:
          type: string
          format: uuid
          description: Defaults to the caller.
        siteId: { type: string, format: uuid }
        windowStart: { type: string, format: date-time }
        windowEnd: { type: string, format: date-time }
        photoId: { type: string, format: uuid }
        approve:
          type: boolean
          description: Approves the visit at once. Only its host may.

    VisitorDecisionInput:
      type: object
      required: [decision]
      properties:
        decision: { $ref: '#/components/schemas/Decision' }
        comment: { type: string, maxLength: 500, description: Required for a rejection. }

    Visitor:
      type: object
      required:
        - id
        - orgId
        - name
        - phone
        - company
        - purpose
        - hostId
        - hostName
        - siteId
        - siteName
        - creatorId
        - creatorName
        - photoUrl
        - windowStart
        - windowEnd
        - status
        - walkIn
        - overstay
        - canDecide
        - canCancel
        - canCheckIn
        - canCheckOut
      properties:
        id: { type: string, format: uuid }
        orgId: { type: string, format: uuid }
        name: { type: string }
        phone: { type: string }
        company: { type: string }
        purpose: { type: string }
        hostId: { type: string, format: uuid }
        hostName: { type: string }
        siteId: { type: string, format: uuid }
        siteName: { type: string }
        creatorId: { type: string, format: uuid }
        creatorName: { type: string }
        photoUrl: { type: string, nullable: true, description: Needs the bearer token. }
        windowStart: { type: string, format: date-time }
        windowEnd: { type: string, format: date-time }
        status: { $ref: '#/components/schemas/VisitorStatus' }
        passCode:
          type: string
          description: Set on approval. The pass's QR code holds the same text.
          example: K7MD-4QXP
        passUrl:
          type: string
          description: The public pass page. Present from approval until the window ends.
        inAt: { type: string, format: date-time, description: The latest check-in. }
        outAt: { type: string, format: date-time }
        walkIn:
          type: boolean
          description: A guard registered the visit for someone else, to start at once.
        overstay:
          type: boolean
          description: The visitor is, or was, inside after the window ended.
        approval: { $ref: '#/components/schemas/ApprovalProgress' }
        scanOutcome: { $ref: '#/components/schemas/VisitorScanOutcome' }
        canDecide: { type: boolean }
        canCancel: { type: boolean }
        canCheckIn: { type: boolean }
        canCheckOut: { type: boolean }

    VisitorPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Visitor' } }
        nextCursor: { type: string }
