# Starts MySQL, Redis and MinIO on free loopback ports, and exports the TEST_* variables.

readonly STARTUP_TIMEOUT_SECONDS=120
service_pids=()

find_free_port() {
  python3 -c 'import socket; print(socket.create_server(("127.0.0.1", 0)).getsockname()[1])'
}

# Usage: wait_until LOG_PATH COMMAND...
wait_until() {
  local log_path=$1 deadline=$((SECONDS + STARTUP_TIMEOUT_SECONDS))
  shift
  until "$@" >/dev/null 2>&1; do
    if ((SECONDS > deadline)); then
      cat "$log_path" >&2
      echo "'$*' still fails after STARTUP_TIMEOUT_SECONDS ($STARTUP_TIMEOUT_SECONDS)" >&2
      return 1
    fi
    sleep 0.5
  done
}

start_mysql() {
  local bin_directory=$1 data_directory=$2/mysql log_path=$2/mysql.log port
  port=$(find_free_port)
  local mysqld=("$bin_directory/mysqld" --no-defaults --user=root --datadir="$data_directory")
  "${mysqld[@]}" --initialize-insecure
  "${mysqld[@]}" --bind-address=127.0.0.1 --port="$port" --socket="$data_directory/mysql.sock" \
    --mysqlx=OFF --skip-log-bin --innodb-flush-log-at-trx-commit=0 >"$log_path" 2>&1 &
  service_pids+=($!)
  wait_until "$log_path" grep 'ready for connections' "$log_path"
  export TEST_DATABASE_URL="mysql+pymysql://root@127.0.0.1:$port/asfound_test"
}

start_redis() {
  local log_path=$1/redis.log port
  port=$(find_free_port)
  redis-server --bind 127.0.0.1 --port "$port" --save '' --dir "$1" >"$log_path" 2>&1 &
  service_pids+=($!)
  wait_until "$log_path" redis-cli -h 127.0.0.1 -p "$port" ping
  export TEST_REDIS_URL="redis://127.0.0.1:$port/0"
}

start_minio() {
  local bin_directory=$1 data_directory=$2/minio log_path=$2/minio.log port
  port=$(find_free_port)
  export TEST_S3_ENDPOINT="http://127.0.0.1:$port"
  export TEST_S3_ACCESS_KEY_ID=asfound-test TEST_S3_SECRET_ACCESS_KEY=asfound-test-secret
  MINIO_ROOT_USER=$TEST_S3_ACCESS_KEY_ID MINIO_ROOT_PASSWORD=$TEST_S3_SECRET_ACCESS_KEY \
    MINIO_UPDATE=off MINIO_BROWSER=off MINIO_CALLHOME_ENABLE=off \
    "$bin_directory/minio" server "$data_directory" --address "127.0.0.1:$port" >"$log_path" 2>&1 &
  service_pids+=($!)
  wait_until "$log_path" curl --fail "$TEST_S3_ENDPOINT/minio/health/cluster"
}

# Usage: start_services BIN_DIRECTORY DATA_DIRECTORY
start_services() {
  start_mysql "$1" "$2"
  start_redis "$2"
  start_minio "$1" "$2"
}

stop_services() {
  local pid
  for pid in "${service_pids[@]}"; do
    kill "$pid" || true
    wait "$pid" || true
  done
}
