-- One row per table, as revision 0001 stores it. Later revisions must read these unchanged.
INSERT INTO users (id, email, password_hash, name, sex, birth_date, height_cm, units,
                   health_connected, created_at)
VALUES ('00000000-0000-4000-8000-000000000001', 'ada@example.com',
        'pbkdf2:sha256:1$8ASA$f9b230f85245c0b24de9a03032549be55ab7d45859df13eb95268223de2e4b0b',
        'Ada', 'female', '1990-06-12', 172.5, 'imperial', true, '2026-01-01T07:00:00Z');

INSERT INTO sessions (id, user_id, generation, refreshed_at)
SELECT '00000000-0000-4000-8000-000000000002', id, 3, created_at FROM users;

INSERT INTO password_resets (user_id, code_hash, expires_at, attempt_count)
SELECT id, 'hash', created_at, 1 FROM users;

INSERT INTO sample_profiles (id, user_id, goal, sort_index)
SELECT 'ada', id, 'losing_fat', 0 FROM users;

INSERT INTO pending_purges (prefix, due_at) VALUES ('users/deleted/', '2026-01-01T07:00:00Z');

INSERT INTO scanners (id, serial, secret_hash, user_id, ble_id, firmware, last_seen_at)
SELECT '00000000-0000-4000-8000-000000000003', 'STA-1', 'hash', id, 'ble-1', '1.0.0', created_at
FROM users;

INSERT INTO scans (id, user_id, scanner_id, is_sample, captured_at, time_zone, note, tags, state,
                   attempt_number, capture_ended_at, job_run_count, mesh_prefix, mesh_format,
                   files_prefix, weight_kg, circumferences_cm, iliac_crest_cm, body_fat_pct,
                   lean_mass_kg, fat_mass_kg, waist_to_hip, waist_to_height, metrics_version)
SELECT '00000000-0000-4000-8000-000000000004', user_id, id, false, '2026-01-01T08:00:00Z',
       'Europe/Berlin', 'Fasted', '{cut,morning}', 'ready', 1, '2026-01-01T08:00:30Z', 1,
       'users/1/a/', 'ply', 'users/1/b/', 70,
       '{"neck": 33, "chest": 92, "waist": 80, "hips": 100, "leftBicep": 28, "rightBicep": 28.5,
         "leftForearm": 24, "rightForearm": 24.5, "leftThigh": 57, "rightThigh": 57.5,
         "leftCalf": 36, "rightCalf": 36.5}',
       85, 30, 49, 21, 0.8, 0.46, 1
FROM scanners;

UPDATE users SET baseline_scan_id = '00000000-0000-4000-8000-000000000004';
