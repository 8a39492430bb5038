from fastapi import APIRouter

router = APIRouter(tags=["share links"])
