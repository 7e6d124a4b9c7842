paths:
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

components:
  schemas:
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
