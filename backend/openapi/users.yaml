paths:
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

components:
  schemas:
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
