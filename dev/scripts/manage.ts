import { runManageCommand } from "./django";

runManageCommand(process.argv.slice(2));
