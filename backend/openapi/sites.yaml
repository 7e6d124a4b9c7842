paths:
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

components:
  schemas:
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
