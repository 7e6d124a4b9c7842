paths:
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

components:
  parameters:
    AttendanceUserId:
      name: userId
      in: query
      description: Defaults to the caller. A supervisor may name a direct report, an admin anyone.
      schema: { type: string, format: uuid }
  schemas:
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
