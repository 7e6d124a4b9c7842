paths:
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
      responses:
        '200':
          description: A page of entries.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuditEntryPage' }
        default: { $ref: '#/components/responses/Problem' }

components:
  schemas:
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
