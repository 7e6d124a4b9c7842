version: '2'
sql:
  - engine: postgresql
    schema: migrations
    queries: internal/postgres/queries
    gen:
      go:
        package: postgres
        out: internal/postgres
        sql_package: pgx/v5
        emit_pointers_for_null_types: true
        emit_empty_slices: true
        omit_sqlc_version: true
        output_db_file_name: db.gen.go
        output_models_file_name: models.gen.go
        output_batch_file_name: batch.gen.go
        output_copyfrom_file_name: copyfrom.gen.go
        rename:
          ids: IDs
          site_ids: SiteIDs
          user_ids: UserIDs
        overrides:
          # sqlc does not see that a view's LEFT JOIN makes these columns nullable.
          - column: user_profiles.reporting_head_id
            go_type: { import: github.com/google/uuid, type: UUID, pointer: true }
          - column: user_profiles.reporting_head_name
            go_type: { type: string, pointer: true }
          - column: user_profiles.roles
            go_type: { import: lintel/internal/identity, type: Role, slice: true }
          - column: users.roles
            go_type: { import: lintel/internal/identity, type: Role, slice: true }
          - db_type: uuid
            go_type: { import: github.com/google/uuid, type: UUID }
          - db_type: uuid
            nullable: true
            go_type: { import: github.com/google/uuid, type: UUID, pointer: true }
          - db_type: timestamptz
            go_type: { import: time, type: Time }
          - db_type: timestamptz
            nullable: true
            go_type: { import: time, type: Time, pointer: true }
          - db_type: pg_catalog.timestamptz
            go_type: { import: time, type: Time }
          - db_type: pg_catalog.timestamptz
            nullable: true
            go_type: { import: time, type: Time, pointer: true }
          - db_type: date
            go_type: { import: time, type: Time }
          - db_type: date
            nullable: true
            go_type: { import: time, type: Time, pointer: true }
          - db_type: pg_catalog.int4
            go_type: { type: int }
          - db_type: pg_catalog.int4
            nullable: true
            go_type: { type: int, pointer: true }
