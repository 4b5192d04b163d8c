#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL set to a throwaway PostgreSQL cluster on loopback, and then removes the cluster.
set -euo pipefail

[ $# -gt 0 ] || { echo "Usage: $0 COMMAND [ARGUMENT...]" >&2; exit 2; }

# Debian keeps the server's programs off the path.
PATH="$PATH:$(printf '%s\n' /usr/lib/postgresql/*/bin | sort -V | tail -1)"
initdb=$(command -v initdb) || { echo "PostgreSQL is not installed: initdb was not found." >&2; exit 1; }
bin=$(dirname "$initdb")

folder=$(mktemp -d)
# PostgreSQL refuses to run as root.
as_owner() { (cd "$folder" && if [ "$(id -u)" = 0 ]; then runuser -u postgres -- "$@"; else "$@"; fi); }
remove() {
  as_owner "$bin/pg_ctl" stop --pgdata data --mode immediate >/dev/null 2>&1 || true
  rm -rf "$folder"
}
trap remove EXIT

password=$(node -p 'crypto.randomUUID()')
port=$(node -e 'const s = net.createServer().listen(0, "127.0.0.1", () => { console.log(`${s.address().port}`); s.close(); })')
echo "$password" >"$folder/password"
[ "$(id -u)" != 0 ] || chown -R postgres "$folder"

as_owner "$bin/initdb" --pgdata data --username postgres --pwfile password --auth scram-sha-256 \
  --encoding UTF8 --locale C --no-sync >/dev/null
as_owner "$bin/pg_ctl" start --pgdata data --log log --wait \
  --options "-p $port -c listen_addresses=127.0.0.1 -c unix_socket_directories=''" >/dev/null

TEST_DATABASE_URL="postgres://postgres:$password@127.0.0.1:$port/postgres" "$@"
