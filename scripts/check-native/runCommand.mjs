import {spawnSync} from 'node:child_process';

/** Prints nothing on success. On failure, the error message holds the output. */
export const runCommand = (command, args) => {
  const {error, status, stdout, stderr} = spawnSync(command, args, {
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (error) {
    throw error;
  }
  if (status !== 0) {
    throw new Error(
      `${command} ${args.join(' ')} exited with status ${status}\n${stdout}${stderr}`,
    );
  }
};

export const runReactNativeCli = args =>
  runCommand(process.execPath, ['node_modules/react-native/cli.js', ...args]);
