from rest_framework import serializers

from crumbnote.core.serializers import PlainSerializer

RECIPE_CATEGORIES = ["bread", "cookie", "cake", "pastry", "other"]
TEMP_UNITS = ["C", "F"]
MAX_NAME_LENGTH = 80


class AdvisorIngredientSerializer(PlainSerializer):
    name = serializers.CharField(max_length=MAX_NAME_LENGTH, allow_blank=True)
    grams = serializers.FloatField(min_value=0)


class AdvisorStageSerializer(PlainSerializer):
    name = serializers.CharField(max_length=MAX_NAME_LENGTH, allow_blank=True)
    minutes = serializers.IntegerField(min_value=0, help_text="0 for a skipped stage.")


class AdvisorRecipeSerializer(PlainSerializer):
    name = serializers.CharField(max_length=MAX_NAME_LENGTH, allow_blank=True)
    category = serializers.ChoiceField(RECIPE_CATEGORIES)
    ovenTemp = serializers.FloatField(allow_null=True)
    tempUnit = serializers.ChoiceField(TEMP_UNITS)
    ingredients = serializers.ListField(child=AdvisorIngredientSerializer(), max_length=100)
    stages = serializers.ListField(child=AdvisorStageSerializer(), max_length=50)


class AdvisorBakeSerializer(PlainSerializer):
    recipe = AdvisorRecipeSerializer(
        required=False, allow_null=True, help_text="The snapshot as baked, if the bake has one."
    )
    modifications = serializers.ListField(
        child=serializers.CharField(max_length=500, allow_blank=True), max_length=200
    )
    notes = serializers.CharField(max_length=5000, allow_blank=True)
    rating = serializers.IntegerField(min_value=1, max_value=5)


class AdvisorSerializer(PlainSerializer):
    question = serializers.CharField(max_length=2000)
    bake = AdvisorBakeSerializer(required=False, allow_null=True)


class AdvisorReplySerializer(PlainSerializer):
    text = serializers.CharField()
