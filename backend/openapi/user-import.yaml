paths:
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

components:
  schemas:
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
