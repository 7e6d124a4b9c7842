paths:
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

components:
  schemas:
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
