import json
import re

from crumbnote.advisor.prompt import ChatMessage

REPLIES_BY_PATTERN = {
    r"dense|heavy|gummy|tight|rise": (
        "A dense crumb usually means the dough was under-fermented. Let the bulk ferment run until "
        "the dough has grown by about half and jiggles when you shake the bowl, which may take 45 "
        "to 60 minutes longer in a cool kitchen. Let the loaf cool fully before slicing."
    ),
    r"cookie|spread|flat": (
        "Too much spread usually comes from warm butter. Chill the shaped dough for at least an "
        "hour and bake it on a cold tray. If they still come out thin, add 20 g of flour."
    ),
    r"cake|sink|sank|sunk": (
        "A sunken middle usually means the centre had not set. Keep the oven door shut for the "
        "first three quarters of the bake, and give it 5 more minutes, until a skewer comes out "
        "clean."
    ),
    r"crust|pale|crisp|steam": (
        "For a darker, crisper crust, preheat a lidded pot for 45 minutes. Bake covered for 20 "
        "minutes to trap the steam, then uncovered until it is a shade darker than feels safe."
    ),
    r"hydration|sticky|wet|open": (
        "Change the water in small steps, about 10 g for every 500 g of flour. A 30-minute rest "
        "before the salt goes in, and two extra sets of folds, make a wetter dough easier to shape."
    ),
}
DEFAULT_REPLY = (
    "Change one thing at a time, so you can tell what helped. Timing and oven heat make the "
    "biggest difference: check your oven with a thermometer, and note how the dough or batter "
    "looked at the end of each stage."
)


class CannedAdvisorModel:
    """Selects a fixed reply by keywords in the question."""

    async def generate_reply(self, messages: list[ChatMessage]) -> str:
        payload = json.loads(messages[-1]["content"])
        matching_replies = (
            reply
            for pattern, reply in REPLIES_BY_PATTERN.items()
            if re.search(rf"\b({pattern})", payload["question"], re.IGNORECASE)
        )
        reply = next(matching_replies, DEFAULT_REPLY)
        recipe = payload.get("bake", {}).get("recipe")
        return f"I had a look at your {recipe['name']}. {reply}" if recipe else reply
