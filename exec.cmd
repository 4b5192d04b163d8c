@rem The npm scripts start the server with "exec", so that it gets their signals. Windows has no such command.
@%*
