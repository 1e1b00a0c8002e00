import path from "node:path";

import { goModules, projectRoot, runCommand } from "./commands.mjs";

const GOLANGCI_LINT = "github.com/golangci/golangci-lint/v2/cmd/golangci-lint@v2.15.0";
const configPath = path.join(projectRoot, "server/.golangci.yml");

for (const directory of goModules) {
  runCommand("go", ["vet", "./..."], { directory });
  runCommand("go", ["run", GOLANGCI_LINT, "run", "--config", configPath], { directory });
}
