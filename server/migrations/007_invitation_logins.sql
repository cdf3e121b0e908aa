-- An invitation reserves a login only within its company, so inviting reveals nothing about other companies.
-- The login becomes unique on the server when the invitation is accepted.
DROP INDEX users_login;
CREATE UNIQUE INDEX users_login ON users (login) WHERE active AND password_hash IS NOT NULL;
CREATE UNIQUE INDEX users_login_in_company ON users (login, company_id) WHERE active;
