paths:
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

components:
  parameters:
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

  schemas:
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
