export { runCli as run } from "../../apps/server/src/commands/program";
