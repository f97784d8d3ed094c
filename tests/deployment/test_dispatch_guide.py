import re
import shlex
import subprocess
from pathlib import Path

import pytest

from deployment.system import build_script_command
from dev.processes.polling import TIMEOUT_SECONDS

GUIDE_PATH = Path(__file__).parents[2] / "docs" / "dispatch-guide.md"
CURBLINE_FUNCTION = f'curbline() {{ {shlex.join(build_script_command("curbline"))} "$@"; }}\n'


def read_code_blocks(language):
    """Return the guide's fenced blocks of `language`, concatenated."""
    blocks = re.findall(rf"^```{language}\n(.*?)^```$", GUIDE_PATH.read_text(), re.DOTALL | re.MULTILINE)
    assert blocks, f"{GUIDE_PATH} has no '{language}' block"
    return "".join(blocks)


@pytest.fixture
async def shell_environment(system):
    await system.start_database()
    await system.apis[0].start()
    return system.environment | {"PUBLIC_URL": system.api_urls[0]}


def test_guide_commands_print_the_documented_output(shell_environment, tmp_path):
    result = subprocess.run(
        ["bash", "-euo", "pipefail", "-c", CURBLINE_FUNCTION + read_code_blocks("sh")],
        env=shell_environment,
        cwd=tmp_path,
        stdout=subprocess.PIPE,
        text=True,
        timeout=TIMEOUT_SECONDS,
    )

    assert result.stdout == read_code_blocks("text")
    assert result.returncode == 0
